export { ConversationScreen, DirectMessageScreen } from './ConversationScreen';
export { GroupDetailsScreen } from './GroupDetailsScreen';
export { GroupsScreen } from './GroupsScreen';
