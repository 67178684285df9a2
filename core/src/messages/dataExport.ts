import type { Translations } from './format';

export const dataExportTexts = {
  title: { en: 'Your data in Parvis', fr: 'Vos données dans Parvis' },
  introduction: {
    en: 'What {{companyName}} held about you in Parvis on {{exportedAt}}. The file data.json holds the same records for other software. Answers to anonymous surveys are not linked to you, so they cannot be included.',
    fr: 'Ce que {{companyName}} conservait à votre sujet dans Parvis le {{exportedAt}}. Le fichier data.json contient les mêmes données pour d’autres logiciels. Les réponses aux sondages anonymes ne sont pas liées à vous et ne peuvent donc pas y figurer.',
  },
  emptySections: { en: 'Nothing recorded', fr: 'Aucune donnée' },
  colleague: { en: 'A colleague', fr: 'Un collègue' },
} satisfies Record<string, Translations>;

export const titleByExportSection = {
  profile: { en: 'Profile', fr: 'Profil' },
  bankDetails: { en: 'Bank details', fr: 'Coordonnées bancaires' },
  headedUnits: { en: 'Units that you head', fr: 'Unités que vous dirigez' },
  sessions: { en: 'Signed-in devices', fr: 'Appareils connectés' },
  benefits: { en: 'Benefits', fr: 'Avantages' },
  expenseReports: { en: 'Expense reports', fr: 'Notes de frais' },
  expenseLines: { en: 'Expenses', fr: 'Dépenses' },
  trips: { en: 'Mileage', fr: 'Frais kilométriques' },
  unfiledReceipts: { en: 'Receipts without an expense', fr: 'Justificatifs sans dépense' },
  receiptReadings: { en: 'What was read from your receipts', fr: 'Données lues sur vos justificatifs' },
  advanceRequests: { en: 'Loans and advances', fr: 'Prêts et acomptes' },
  instalments: { en: 'Instalments', fr: 'Échéances' },
  approvalSteps: { en: 'History of your requests', fr: 'Historique de vos demandes' },
  payouts: { en: 'Payouts', fr: 'Paiements' },
  cards: { en: 'Company card', fr: 'Carte d’entreprise' },
  cardTransactions: { en: 'Card transactions', fr: 'Opérations par carte' },
  cardTopUps: { en: 'Card top-ups', fr: 'Rechargements de la carte' },
  posts: { en: 'Posts', fr: 'Publications' },
  comments: { en: 'Comments', fr: 'Commentaires' },
  reactions: { en: 'Reactions', fr: 'Réactions' },
  opinions: { en: 'Opinions', fr: 'Avis' },
  surveys: { en: 'Surveys that you answered', fr: 'Sondages auxquels vous avez répondu' },
  surveyAnswers: { en: 'Answers to named surveys', fr: 'Réponses aux sondages nominatifs' },
  eventRegistrations: { en: 'Event registrations', fr: 'Inscriptions aux événements' },
  groups: { en: 'Groups', fr: 'Groupes' },
  messages: { en: 'Messages that you sent', fr: 'Messages envoyés' },
  messageReports: { en: 'Messages that you reported', fr: 'Messages signalés' },
  deals: { en: 'Deals', fr: 'Bons plans' },
  dealReports: { en: 'Deals that you reported', fr: 'Bons plans signalés' },
  pools: { en: 'Pools that you organised', fr: 'Cagnottes organisées' },
  contributions: { en: 'Contributions to pools', fr: 'Participations aux cagnottes' },
  rides: { en: 'Rides that you offered', fr: 'Trajets proposés' },
  rideRequests: { en: 'Seats that you requested', fr: 'Places demandées' },
  notifications: { en: 'Notifications', fr: 'Notifications' },
  auditEntries: { en: 'Changes and decisions about you', fr: 'Modifications et décisions vous concernant' },
  files: { en: 'Photos, receipts and voice notes', fr: 'Photos, justificatifs et notes vocales' },
} satisfies Record<string, Translations>;

export type ExportSectionName = keyof typeof titleByExportSection;
