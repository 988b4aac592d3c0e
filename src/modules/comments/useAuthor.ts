import type { UserSummary } from "@/api/generated";
import { selectCatalog } from "@/store/catalog.selectors";
import { useAppSelector } from "@/store/hooks";

/** Resolves the author of a comment or a reaction, also one who has since left the project. */
export function useAuthor(userId: string): UserSummary {
  const user = useAppSelector((state) => selectCatalog(state).usersById.get(userId));
  return user ?? { id: userId, username: "", displayName: "Unknown user", avatarUrl: null };
}
