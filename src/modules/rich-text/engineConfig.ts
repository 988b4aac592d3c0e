import {
  isDomElement,
  type Element,
  type MixedStyleDeclaration,
  type TRenderEngineConfig,
} from "@native-html/render";

import type { Colors } from "@/styles/colors";
import { fonts, MONOSPACE_FONT } from "@/styles/typography";

const BOLD_TAG_PATTERN = /^(strong|h[1-6])$/;
const SPACED_TAG_PATTERN = /^(p|ul|ol|blockquote|img|h[1-6])$/;

function hasEnclosingTag(element: Element, tagPattern: RegExp): boolean {
  if (tagPattern.test(element.name)) return true;
  return isDomElement(element.parent) && hasEnclosingTag(element.parent, tagPattern);
}

/** The engine has no selectors but tags and classes, so classes stand in for the others. */
function assignClasses(element: Element) {
  const { name, attribs, prev, parent } = element;
  const isListContent = isDomElement(parent) && parent.name === "li";
  const conditions = {
    mention: "data-mention-id" in attribs,
    // Each weight and slant is a font family of its own, so the two do not combine by inheritance.
    boldItalic:
      (name === "em" || name === "strong") &&
      hasEnclosingTag(element, /^em$/) &&
      hasEnclosingTag(element, BOLD_TAG_PATTERN),
    spaced: prev !== null && !isListContent && SPACED_TAG_PATTERN.test(name),
  };
  attribs.class = Object.entries(conditions)
    .flatMap(([className, isMet]) => (isMet ? className : []))
    .join(" ");
}

function createHeadingStyle(fontSize: number): MixedStyleDeclaration {
  return { fontFamily: fonts.semiBold, fontSize, lineHeight: fontSize + 6 };
}

export function createEngineConfig(colors: Colors): TRenderEngineConfig {
  return {
    enableUserAgentStyles: false,
    enableCSSInlineProcessing: false,
    systemFonts: [...Object.values(fonts), MONOSPACE_FONT],
    domVisitors: { onElement: assignClasses },
    baseStyle: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22, color: colors.text },
    tagsStyles: {
      h1: createHeadingStyle(20),
      h2: createHeadingStyle(18),
      h3: createHeadingStyle(16),
      h4: createHeadingStyle(15),
      h5: createHeadingStyle(15),
      h6: createHeadingStyle(15),
      strong: { fontFamily: fonts.bold },
      em: { fontFamily: fonts.italic },
      s: { textDecorationLine: "line-through" },
      code: { fontFamily: MONOSPACE_FONT, fontSize: 13.5, backgroundColor: colors.surfaceMuted },
      a: { fontFamily: fonts.medium, color: colors.primary },
      blockquote: {
        paddingLeft: 12,
        borderLeftWidth: 3,
        borderLeftColor: colors.border,
        color: colors.textSecondary,
      },
    },
    classesStyles: {
      mention: {
        fontFamily: fonts.semiBold,
        color: colors.primary,
        backgroundColor: colors.primarySoft,
      },
      boldItalic: { fontFamily: fonts.boldItalic },
      spaced: { marginTop: 8 },
    },
  };
}
