import ScrollText from 'lucide-react-native/icons/scroll-text';
import { loadLazily, type ScreenDefinitions } from '../screenDefinition';

export const auditScreens = {
  AuditLog: {
    path: 'hr/audit',
    title: 'Audit log',
    component: loadLazily(() => import('../../screens/audit/AuditLogScreen'), 'AuditLogScreen'),
    access: 'hr',
    menu: { icon: ScrollText, order: 180 },
  },
} satisfies ScreenDefinitions;
