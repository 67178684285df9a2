import Network from 'lucide-react-native/icons/network';
import { loadLazily, type ScreenDefinitions } from '../screenDefinition';

function importArea(): Promise<typeof import('../../screens/company')> {
  return import('../../screens/company');
}

export const companyScreens = {
  Company: {
    path: 'company',
    title: 'Company',
    component: loadLazily(importArea, 'CompanyScreen'),
    menu: { icon: Network, order: 60 },
  },
  Colleague: { path: 'people/:id', title: 'Profile', component: loadLazily(importArea, 'ColleagueScreen') },
  NewCompanyPage: {
    path: 'hr/pages/new',
    title: 'New page',
    component: loadLazily(importArea, 'NewPageScreen'),
    access: 'hr',
  },
  CompanyPage: { path: 'pages/:id', title: 'Company', component: loadLazily(importArea, 'PageScreen') },
  EditCompanyPage: {
    path: 'pages/:id/edit',
    title: 'Edit page',
    component: loadLazily(importArea, 'EditPageScreen'),
    access: 'hr',
  },
} satisfies ScreenDefinitions;
