export { ColleagueScreen } from './ColleagueScreen';
export { CompanyScreen } from './CompanyScreen';
export { EditPageScreen, NewPageScreen } from './PageFormScreens';
export { PageScreen } from './PageScreen';
