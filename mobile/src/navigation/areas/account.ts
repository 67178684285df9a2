import Bell from 'lucide-react-native/icons/bell';
import CircleUser from 'lucide-react-native/icons/circle-user';
import House from 'lucide-react-native/icons/house';
import { HomeScreen } from '../../screens/overview/HomeScreen';
import { loadLazily, type ScreenDefinitions } from '../screenDefinition';

export const accountScreens = {
  Home: { path: '', title: 'Home', component: HomeScreen, menu: { icon: House, order: 10, inTabBar: true } },
  Notifications: {
    path: 'notifications',
    title: 'Notifications',
    component: loadLazily(() => import('../../screens/notifications/InboxScreen'), 'InboxScreen'),
    menu: { icon: Bell, order: 200 },
  },
  Profile: {
    path: 'profile',
    title: 'Profile',
    component: loadLazily(() => import('../../screens/profile/MyProfileScreen'), 'MyProfileScreen'),
    menu: { icon: CircleUser, order: 210 },
  },
} satisfies ScreenDefinitions;
