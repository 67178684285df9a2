export { PeopleScreen } from './PeopleScreen';
export { StaffMemberScreen } from './StaffMemberScreen';
