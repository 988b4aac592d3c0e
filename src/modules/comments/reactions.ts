import type { Comment } from "@/api/generated";

/** Offered at the top of a comment's actions. */
export const QUICK_EMOJIS = ["👍", "❤️", "🎉", "👀", "🙏", "✅"];

export const EMOJI_GROUPS = [
  { title: "Popular", emojis: [...QUICK_EMOJIS, "👎", "😄", "🚀", "🔥", "💯", "🤔"] },
  {
    title: "Faces",
    emojis: "😂 😊 😍 🥳 😎 😅 😉 🙃 😮 🤯 😬 😕 😢 😭 😡 😱 😴 🤓".split(" "),
  },
  { title: "Hands", emojis: "👏 🙌 👌 🤝 💪 👋 🤞 ✌️ ☝️ 👆 🙋 🤷".split(" ") },
  {
    title: "Work",
    emojis: "🐛 💡 📌 📝 🔍 🔧 🧪 📦 📈 📉 🔒 ⏳ 🎯 🏆 🧹 🚢 ☕ 🍰".split(" "),
  },
  { title: "Symbols", emojis: "❌ ⚠️ ❓ ❗ ➕ ⭐ ✨ ⚡ 🚨 🚧 🟢 🔴".split(" ") },
];

export function hasReacted(comment: Comment, emoji: string, userId: string): boolean {
  return comment.reactions.some(
    (reaction) => reaction.emoji === emoji && reaction.userIds.includes(userId),
  );
}
