import { createPhoto, DAMAGED_PDF, LETTER_PAGES } from '../support/documents';
import { createEmailAddress } from '../support/settings';
import {
  chooseFiles,
  denyPermission,
  fill,
  goOffline,
  navigate,
  press,
  pressTestId,
  restartApp,
  waitForRole,
  waitForText,
} from './steps';

const acknowledge = press('onboarding:welcome.acknowledgement', 'checkbox');
const openReturning = [acknowledge, press('onboarding:welcome.returning')];
const openFirstProfile = [acknowledge, press('common:continue')];
const openLetter = pressTestId('report-row');
const openReportMenu = [openLetter, press('common:moreActions')];
const addPhotos = [
  chooseFiles('reports:new.sources.photos', (page) =>
    Promise.all(LETTER_PAGES.map((lines) => createPhoto(page, lines))),
  ),
  waitForText(/^2$/),
];
const openRamipril = [press('medications:all', 'tab'), press(/^\W?Ramipril/)];
const nextStep = press('common:continue');
const toFormStep = [fill('medications:fields.name', 'Candesartan'), nextStep];
const toFrequencyStep = [...toFormStep, nextStep];
const toDoseStep = [...toFrequencyStep, press('medications:frequencies.daily', 'radio'), nextStep];
const openAppointment = [press('calendar:agenda', 'tab'), press(/Dr\. Aydin/)];
const openQuestions = [openLetter, press('reports:detail.questions')];
const openLabReview = [openLetter, press('reports:findings.extractLabValues')];
const openGlucose = press(/130/);
const openSharedProfile = [press('profiles:switcher.label'), press(/^Zeynep/, 'radio')];

export const FIRST_LAUNCH_STEPS = [
  ...openFirstProfile,
  fill('profiles:fields.name', 'Anna'),
  press('onboarding:firstProfile.start'),
  waitForRole('button', 'profiles:switcher.label'),
];

/**
 * Every screen and its main states, by the data that the phone starts with. An entry is a route,
 * followed by steps. The app restarts before each entry; entries that store data come last.
 */
export const SCREENS_BY_PHONE = {
  new: {
    welcome: ['/welcome'],
    'welcome-language': ['/welcome', press('common:language')],
    'first-profile': ['/welcome', ...openFirstProfile],
    returning: ['/welcome', ...openReturning],
    'sign-in': ['/welcome', ...openReturning, press('account:signIn.title')],
  },
  empty: {
    'reports-empty': ['/'],
    'reports-offline': ['/', goOffline, waitForText('reports:offline')],
    'folders-empty': ['/reports/folders'],
    'new-translation-empty': ['/reports/new'],
    'meds-empty': ['/meds'],
    'calendar-empty': ['/calendar', press('calendar:agenda', 'tab')],
    'labs-empty': ['/labs'],
    'questions-empty': ['/questions'],
    'pharmacy-empty': ['/pharmacy'],
    'household-empty': ['/household'],
    'household-invite': ['/household/invite'],
    'household-join': ['/household/join', press('household:join.action')],
    'credits-offline': ['/credits', goOffline, waitForText('credits:offline')],
    'settings-restore': ['/settings/restore'],
    'not-found': ['/missing'],
    consent: [
      '/reports/new',
      goOffline,
      ...addPhotos,
      press('reports:new.submit'),
      waitForRole('dialog'),
    ],
  },
  demo: {
    reports: ['/'],
    'reports-search': ['/', press('common:search'), fill('reports:search.label', 'Ferritin')],
    'profile-switcher': ['/', press('profiles:switcher.label')],
    report: ['/', openLetter, waitForText('reports:detail.disclaimer')],
    'report-term': ['/', openLetter, press(undefined, 'link')],
    'report-terms': ['/', openLetter, press('reports:tabs.terms', 'tab')],
    'report-codes': ['/', openLetter, press('reports:tabs.codes', 'tab')],
    'report-original': ['/', openLetter, press('reports:tabs.original', 'tab')],
    'report-lab': ['/', pressTestId('report-row', 1), waitForText('reports:detail.disclaimer')],
    'report-menu': ['/', ...openReportMenu],
    'report-move': ['/', ...openReportMenu, press('reports:filing.moveToFolder')],
    'report-rename': ['/', ...openReportMenu, press('reports:filing.rename')],
    'report-note': ['/', ...openReportMenu, press('reports:note.add')],
    'report-export': ['/', openLetter, press('reports:export.title')],
    folders: ['/reports/folders'],
    import: ['/import', press('reports:import.submit')],
    'new-translation': ['/reports/new', ...addPhotos],
    'new-translation-page': ['/reports/new', ...addPhotos, press('reports:page')],
    credits: ['/credits', waitForRole('button', 'credits:buy')],

    meds: ['/meds'],
    'meds-dose': ['/meds', press(/^\W?Ramipril/)],
    'meds-all': ['/meds', press('medications:all', 'tab')],
    'meds-detail': ['/meds', ...openRamipril],
    'meds-extra-dose': ['/meds', ...openRamipril, press('medications:dose.extra')],
    'meds-edit': ['/meds', ...openRamipril, press('common:edit')],
    'meds-add-name': ['/medications/new'],
    'meds-add-form': ['/medications/new', ...toFormStep],
    'meds-add-frequency': ['/medications/new', ...toFrequencyStep],
    'meds-add-dose': ['/medications/new', ...toDoseStep],
    'meds-add-details': ['/medications/new', ...toDoseStep, nextStep],
    'meds-from-report': ['/', openLetter, press('reports:findings.addMedications')],
    reminders: ['/reminders'],
    'reminders-denied': [
      '/',
      denyPermission('dev.notificationPermission'),
      restartApp,
      navigate('/reminders'),
    ],
    'scan-plan': ['/medications/scan-plan'],
    'scan-plan-preview': ['/medications/scan-plan', press(/^Plan with 4 lines/)],
    'scan-plan-rejected': ['/medications/scan-plan', press(/^Not a plan/)],
    'scan-plan-next-page': ['/medications/scan-plan', press(/^Page 1 of 2/)],
    'scan-denied': [
      '/meds',
      denyPermission('dev.cameraPermission'),
      navigate('/medications/scan-package'),
    ],
    'scan-package': ['/medications/scan-package'],
    'scan-package-pzn': ['/medications/scan-package', press('scanning:pzn.enter')],

    calendar: ['/calendar'],
    'calendar-agenda': ['/calendar', press('calendar:agenda', 'tab')],
    'calendar-doses': ['/calendar', press(/08:00/)],
    appointment: ['/calendar', ...openAppointment],
    'appointment-edit': ['/calendar', ...openAppointment, press('common:edit')],
    'appointment-new': ['/appointments/new'],
    questions: ['/', ...openQuestions],
    'question-new': ['/questions/new'],
    'question-edit': ['/questions', press(/Ferritin/)],

    labs: ['/labs'],
    'lab-history': ['/labs', openGlucose],
    'lab-edit': ['/labs', openGlucose, waitForText('labs:history.manual'), press(/92/)],
    'lab-new': ['/labs/new'],
    'lab-review': ['/', ...openLabReview],
    'lab-review-edit': ['/', ...openLabReview, press('labs:review.edit')],

    pharmacy: ['/pharmacy'],
    'pharmacy-item': ['/pharmacy', press(/Ramipril/)],
    'pharmacy-new': ['/pharmacy/new'],

    household: ['/household', waitForRole('button', 'household:members.actions')],
    'household-member-menu': ['/household', press('household:members.actions')],
    'household-invite-code': [
      '/household/invite',
      press('household:invite.create'),
      waitForText('household:invite.codeValidity'),
    ],
    'shared-reports-empty': ['/', ...openSharedProfile],
    'shared-meds': ['/meds', ...openSharedProfile],
    profile: ['/household', press(/^Anna$/)],
    'profile-edit': ['/household', press(/^Anna$/), press('profiles:edit')],
    'profile-new': ['/profiles/new'],

    settings: ['/settings'],
    'settings-theme': ['/settings', press('settings:theme.title')],
    'settings-withdraw': ['/settings', press('settings:consent.title')],
    'settings-email': ['/settings/email'],
    'settings-email-code': [
      '/settings/email',
      (phone) => fill('account:email.label', createEmailAddress())(phone),
      press('account:email.submit'),
      waitForText('account:code.title'),
    ],
    'settings-export': ['/settings/export'],
    'settings-import': ['/settings/import'],
    'settings-privacy': ['/settings/privacy'],
    'settings-sources': ['/settings/sources'],
    'settings-delete': ['/settings/delete'],

    'reports-failed': [
      '/reports/new',
      chooseFiles('reports:new.sources.file', () => DAMAGED_PDF),
      press('reports:new.submit'),
      waitForRole('button', 'reports:job.changePages'),
    ],
    'change-pages': ['/', press('reports:job.changePages')],
    'reports-waiting': [
      '/reports/new',
      ...addPhotos,
      goOffline,
      press('reports:new.submit'),
      waitForText('reports:job.waitingForConnection'),
    ],
  },
};
