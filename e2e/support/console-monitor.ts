import type { Page } from "@playwright/test";

const IGNORED_MESSAGES = [
  // Chromium logs each failed request, and tests cause those on purpose.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // react-native-web's development notices about options that are correct on a phone.
  /^Animated: `useNativeDriver` is not supported/,
  /^props\.pointerEvents is deprecated/,
  /^"(shadow|textShadow)\*" style props are deprecated/,
  // tentap's two list bridges both register the list item extension.
  /^\[tiptap warn\]: Duplicate extension names found: \['listItem'\]/,
];

/** Collects the uncaught errors, console errors and console warnings of pages. */
export class ConsoleMonitor {
  private readonly messages: string[] = [];
  private readonly allowedPatterns = [...IGNORED_MESSAGES];

  watchPage(page: Page): void {
    page.on("pageerror", (error) => this.messages.push(error.stack ?? error.message));
    page.on("console", (message) => {
      if (["error", "warning"].includes(message.type())) this.messages.push(message.text());
    });
  }

  /** Declares a message that the current test causes on purpose. */
  allowMessage(pattern: RegExp): void {
    this.allowedPatterns.push(pattern);
  }

  getUnexpectedMessages(): string[] {
    return this.messages.filter(
      (text) => !this.allowedPatterns.some((pattern) => pattern.test(text)),
    );
  }
}
