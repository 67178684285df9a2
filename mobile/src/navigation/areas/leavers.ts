import { loadLazily, type ScreenDefinitions } from '../screenDefinition';

export const leaverScreens = {
  Departure: {
    path: 'hr/people/:id/leave',
    title: 'Leaving the company',
    component: loadLazily(() => import('../../screens/leavers/DepartureScreen'), 'DepartureScreen'),
    access: 'hr',
  },
} satisfies ScreenDefinitions;
