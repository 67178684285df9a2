export { AnswerSurveyScreen } from './answering/AnswerSurveyScreen';
export { EditSurveyScreen, NewSurveyScreen } from './builder/SurveyFormScreen';
export { SurveyScreen } from './SurveyScreen';
export { SurveysScreen } from './SurveysScreen';
