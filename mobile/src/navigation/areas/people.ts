import Contact from 'lucide-react-native/icons/contact';
import { loadLazily, type ScreenDefinitions } from '../screenDefinition';

function importArea(): Promise<typeof import('../../screens/people')> {
  return import('../../screens/people');
}

export const peopleScreens = {
  People: {
    path: 'hr/people',
    title: 'People',
    component: loadLazily(importArea, 'PeopleScreen'),
    access: 'hr',
    menu: { icon: Contact, order: 100 },
  },
  StaffMember: {
    path: 'hr/people/:id',
    title: 'Employee record',
    component: loadLazily(importArea, 'StaffMemberScreen'),
    access: 'hr',
  },
} satisfies ScreenDefinitions;
