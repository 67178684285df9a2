export { CarpoolScreen } from './CarpoolScreen';
export { EditRideScreen, NewRideScreen } from './RideForm';
export { RideScreen } from './RideScreen';
