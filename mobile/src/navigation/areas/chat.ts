import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { loadLazily, type ScreenDefinitions, type TabDefinitions } from '../screenDefinition';

function importArea(): Promise<typeof import('../../screens/chat')> {
  return import('../../screens/chat');
}

export const chatScreens = {
  Group: {
    path: 'groups/:id',
    title: 'Conversation',
    component: loadLazily(importArea, 'ConversationScreen'),
  },
  GroupDetails: {
    path: 'groups/:id/details',
    title: 'Group details',
    component: loadLazily(importArea, 'GroupDetailsScreen'),
  },
  DirectMessage: {
    path: 'direct-messages/:userId',
    title: 'Conversation',
    component: loadLazily(importArea, 'DirectMessageScreen'),
  },
} satisfies ScreenDefinitions;

export const chatTabs = {
  Groups: {
    path: 'groups',
    title: 'Groups',
    icon: MessagesSquare,
    component: loadLazily(importArea, 'GroupsScreen'),
  },
} satisfies TabDefinitions;
