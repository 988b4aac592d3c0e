import {
  RenderHTMLConfigProvider,
  TRenderEngineProvider,
  type ListElementConfig,
  type RenderHTMLConfig,
} from "@native-html/render";
import { useMemo, type ReactNode } from "react";

import { useColors } from "@/styles/theme";
import { MAX_FONT_SCALE } from "@/styles/typography";

import { createEngineConfig } from "./engineConfig";
import { ImageRenderer } from "./ImageRenderer";
import { LinkRenderer } from "./LinkRenderer";

const LIST_PROPS: Partial<ListElementConfig> = {
  markerBoxStyle: { minWidth: 22, paddingRight: 4 },
  markerTextStyle: { fontVariant: ["tabular-nums"] },
};

const RENDER_CONFIG: RenderHTMLConfig = {
  renderers: { a: LinkRenderer, img: ImageRenderer },
  renderersProps: {
    // Nested lists keep numbers, as they do in the editor.
    ol: {
      ...LIST_PROPS,
      enableDynamicMarkerBoxWidth: true,
      getFallbackListStyleTypeFromNestLevel: () => "decimal",
    },
    ul: LIST_PROPS,
  },
  defaultTextProps: { maxFontSizeMultiplier: MAX_FONT_SCALE },
  enableExperimentalBRCollapsing: true,
};

type RichTextProviderProps = { children: ReactNode };

/** Holds the one rendering engine of all RichText views, since building it is the costly part. */
export function RichTextProvider({ children }: RichTextProviderProps) {
  const colors = useColors();
  const engineConfig = useMemo(() => createEngineConfig(colors), [colors]);

  return (
    <TRenderEngineProvider {...engineConfig}>
      <RenderHTMLConfigProvider {...RENDER_CONFIG}>{children}</RenderHTMLConfigProvider>
    </TRenderEngineProvider>
  );
}
