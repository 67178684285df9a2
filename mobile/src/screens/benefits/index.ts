export { BenefitScreen } from './BenefitScreen';
export { BenefitsScreen } from './BenefitsScreen';
export { NewGrantScreen } from './NewGrantScreen';
export { StaffBenefitsScreen } from './StaffBenefitsScreen';
