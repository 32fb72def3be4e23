import type { ReactNode } from 'react';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import { useTheme } from 'styled-components/native';

import { textStyle } from '@/components/copy';
import { fontFor } from '@/services/fonts';

// Emphasis and lists only: a reply can load no image, open no link and bring no unthemed surface.
const PARSER = MarkdownIt('zero').enable(['emphasis', 'list', 'escape', 'newline', 'entity']);

export function ChatMarkdown({ text }: { text: string }): ReactNode {
  const theme = useTheme();
  const style = {
    body: { ...textStyle(theme, 'body'), gap: 8 },
    paragraph: { marginTop: 0, marginBottom: 0 },
    strong: fontFor(800, theme),
    bullet_list_icon: { marginLeft: 0, marginRight: 8 },
    ordered_list_icon: { marginLeft: 0, marginRight: 8 },
    bullet_list_content: { flex: undefined, flexShrink: 1 },
    ordered_list_content: { flex: undefined, flexShrink: 1 },
  };
  return (
    <Markdown markdownit={PARSER} style={style}>
      {text}
    </Markdown>
  );
}
