import { isAllowedLink } from '@parvis/core/rules/company';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, Text, View } from 'react-native';
import Markdown, { type ASTNode, MarkdownIt, type RenderRules } from 'react-native-markdown-display';
import { createStyleHook } from '../../context/PreferencesContext';
import { useToast } from '../../context/ToastContext';
import { radius, space, typography } from '../../theme';

// HTML, and a link that `validateLink` rejects, are rendered as plain text.
const parser = MarkdownIt({ html: false, linkify: true });
parser.validateLink = isAllowedLink;

function Link({ url, children }: { url: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();

  function handlePress(): void {
    Linking.openURL(url).catch(() => showToast(t('No app on this device can open this link.')));
  }

  return (
    <Text role="link" onPress={handlePress}>
      {children}
    </Text>
  );
}

function renderLink(node: ASTNode, children: ReactNode[]): ReactNode {
  return (
    <Link key={node.key} url={String(node.attributes.href)}>
      {children}
    </Link>
  );
}

/** The page's title has level 2, so the body's headings start at level 3. */
function renderHeading(node: ASTNode, children: ReactNode[]): ReactNode {
  return (
    <View
      key={node.key}
      accessible
      role="heading"
      aria-level={Math.max(3, node.markup.length + 1)}
      style={layoutStyles.heading}
    >
      {children}
    </View>
  );
}

/** Loading the image would disclose the reader to its host, so only its description is shown. */
function ImageDescription({ text }: { text: string }): ReactNode {
  return <Text style={useStyles().imageDescription}>{text}</Text>;
}

const rules: RenderRules = {
  link: renderLink,
  blocklink: renderLink,
  image: (node) => <ImageDescription key={node.key} text={node.content} />,
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  heading4: renderHeading,
  heading5: renderHeading,
  heading6: renderHeading,
};

type Props = { source: string };

export function PageBody({ source }: Props): ReactNode {
  return (
    <Markdown markdownit={parser} rules={rules} style={useStyles()}>
      {source}
    </Markdown>
  );
}

const layoutStyles = StyleSheet.create({
  heading: { marginTop: space.md, marginBottom: space.xs },
});

const useStyles = createStyleHook((colors) => {
  const code = { ...typography.body, borderColor: colors.border, backgroundColor: colors.background };
  return StyleSheet.create({
    body: { ...typography.paragraph, color: colors.text },
    heading1: typography.heading,
    heading2: typography.section,
    heading3: typography.title,
    heading4: typography.strong,
    heading5: typography.strong,
    heading6: typography.strong,
    paragraph: { marginTop: 6, marginBottom: 6 },
    list_item: { marginVertical: 2 },
    link: { color: colors.primaryText },
    hr: { marginVertical: space.md, backgroundColor: colors.border },
    blockquote: {
      marginVertical: space.sm,
      marginLeft: 0,
      paddingHorizontal: 12,
      borderColor: colors.primary,
      backgroundColor: colors.primaryFill,
    },
    code_inline: { ...code, padding: 0, borderWidth: 0 },
    code_block: code,
    fence: code,
    table: {
      ...typography.body,
      marginVertical: space.sm,
      borderColor: colors.border,
      borderBottomWidth: 0,
      borderRadius: radius.xs,
    },
    th: { ...typography.strong, padding: space.sm, backgroundColor: colors.background },
    tr: { borderColor: colors.border },
    td: { padding: space.sm },
    imageDescription: { ...typography.paragraph, color: colors.mutedText, fontStyle: 'italic' },
  });
});
