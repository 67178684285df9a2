import FileUp from 'lucide-react-native/icons/file-up';
import { loadLazily, type ScreenDefinitions } from '../screenDefinition';

function importArea(): Promise<typeof import('../../screens/imports')> {
  return import('../../screens/imports');
}

export const importScreens = {
  Imports: {
    path: 'hr/imports',
    title: 'Imports',
    component: loadLazily(importArea, 'ImportsScreen'),
    access: 'hr',
    menu: { icon: FileUp, order: 110 },
  },
  Import: {
    path: 'hr/imports/:kind',
    title: 'Import a file',
    component: loadLazily(importArea, 'ImportScreen'),
    access: 'hr',
  },
} satisfies ScreenDefinitions;
