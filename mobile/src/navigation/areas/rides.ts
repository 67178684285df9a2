import Car from 'lucide-react-native/icons/car';
import { loadLazily, type ScreenDefinitions, type TabDefinitions } from '../screenDefinition';

function importArea(): Promise<typeof import('../../screens/rides')> {
  return import('../../screens/rides');
}

export const rideScreens = {
  NewRide: { path: 'rides/new', title: 'Offer a ride', component: loadLazily(importArea, 'NewRideScreen') },
  Ride: { path: 'rides/:id', title: 'Ride', component: loadLazily(importArea, 'RideScreen') },
  EditRide: {
    path: 'rides/:id/edit',
    title: 'Edit ride',
    component: loadLazily(importArea, 'EditRideScreen'),
  },
} satisfies ScreenDefinitions;

export const rideTabs = {
  Carpool: {
    path: 'carpool',
    title: 'Carpool',
    icon: Car,
    component: loadLazily(importArea, 'CarpoolScreen'),
  },
} satisfies TabDefinitions;
