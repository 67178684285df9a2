import Flag from 'lucide-react-native/icons/flag';
import { loadLazily, type ScreenDefinitions } from '../screenDefinition';

export const moderationScreens = {
  Moderation: {
    path: 'hr/moderation',
    title: 'Moderation',
    component: loadLazily(() => import('../../screens/moderation/ModerationScreen'), 'ModerationScreen'),
    access: 'hr',
    menu: { icon: Flag, order: 160 },
  },
} satisfies ScreenDefinitions;
