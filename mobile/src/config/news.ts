import type { PostType, ReactionKind } from '@parvis/core/rules/news';
import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { TranslationKey } from '../i18n';
import type { Tone } from '../theme';

export const displayByPostType: Record<PostType, { label: TranslationKey; tone: Tone }> = {
  news: { label: 'News', tone: 'primary' },
  product: { label: 'Product', tone: 'success' },
  publication: { label: 'Publication', tone: 'warning' },
};

export const displayByReaction: Record<ReactionKind, { label: TranslationKey; icon: LucideIcon }> = {
  like: { label: 'Like', icon: ThumbsUp },
  love: { label: 'Love', icon: Heart },
  idea: { label: 'Idea', icon: Lightbulb },
};
