export { CarpoolScreen } from './CarpoolScreen';
export { EditRideScreen, NewRideScreen } from './RideFormScreens';
export { RideScreen } from './RideScreen';
