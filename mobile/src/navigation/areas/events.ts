import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { loadLazily, type ScreenDefinitions } from '../screenDefinition';

function importArea(): Promise<typeof import('../../screens/events')> {
  return import('../../screens/events');
}

export const eventScreens = {
  Events: {
    path: 'events',
    title: 'Events',
    component: loadLazily(importArea, 'EventsScreen'),
    menu: { icon: CalendarDays, order: 70 },
  },
  NewEvent: {
    path: 'events/new',
    title: 'New event',
    component: loadLazily(importArea, 'NewEventScreen'),
    access: 'hr',
  },
  Event: { path: 'events/:id', title: 'Event', component: loadLazily(importArea, 'EventScreen') },
  EditEvent: {
    path: 'events/:id/edit',
    title: 'Edit event',
    component: loadLazily(importArea, 'EditEventScreen'),
    access: 'hr',
  },
  EventAttendees: {
    path: 'events/:id/attendees',
    title: 'Who is coming',
    component: loadLazily(importArea, 'AttendeesScreen'),
    access: 'hr',
  },
} satisfies ScreenDefinitions;
