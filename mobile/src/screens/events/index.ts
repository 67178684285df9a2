export { AttendeesScreen } from './AttendeesScreen';
export { EditEventScreen, NewEventScreen } from './EventFormScreen';
export { EventScreen } from './EventScreen';
export { EventsScreen } from './EventsScreen';
