const BFARM_PUBLISHER_STATEMENT = [
  'Herausgegeben vom Bundesinstitut für Arzneimittel und Medizinprodukte (BfArM) im Auftrag des Bundesministeriums für Gesundheit (BMG)',
  'Die Erstellung bzw. der Druck erfolgt unter Verwendung der maschinenlesbaren Fassung des Bundesinstituts für Arzneimittel und Medizinprodukte (BfArM).',
];

/** BfArM's terms require these statements unchanged, so they are not translated. */
export const CATALOG_STATEMENTS = [
  {
    name: 'ICD-10-GM',
    paragraphs: [
      'Die vorliegende Ausgabe beruht (1) auf der vollständigen amtlichen Fassung der Internationalen statistischen Klassifikation der Krankheiten und verwandter Gesundheitsprobleme, 10. Revision, und (2) auf der australischen ICD-10-AM, First Edition.',
      'Die englischsprachige Originalausgabe zu (1) wurde 1992 von der Weltgesundheitsorganisation (WHO) veröffentlicht als International Statistical Classification of Diseases and Related Health Problems, Tenth Revision, Geneva, WHO, Vol. 1, 1992; die englischsprachige Originalausgabe zu (2) wurde 1998 vom australischen National Centre for Classification in Health veröffentlicht als Volume 1 of The International Statistical Classification of Diseases and Related Health Problems, 10th Revision, Australian Modification (ICD-10-AM), First Edition.',
      '© zu (1): Weltgesundheitsorganisation (WHO) 1992',
      '© zu (2): Commonwealth of Australia 1998',
      'Der Generaldirektor der Weltgesundheitsorganisation (WHO) hat die Übersetzungsrechte für eine deutschsprachige Ausgabe an das Bundesinstitut für Arzneimittel und Medizinprodukte (BfArM) vergeben, das für die Übersetzung allein verantwortlich ist.',
      'Das Commonwealth of Australia hat die Übersetzungsrechte für eine deutschsprachige Ausgabe an das Bundesinstitut für Arzneimittel und Medizinprodukte (BfArM) vergeben, das für die Übersetzung allein verantwortlich ist.',
      ...BFARM_PUBLISHER_STATEMENT,
    ],
  },
  { name: 'OPS', paragraphs: BFARM_PUBLISHER_STATEMENT },
];

export const SOFTWARE_CREDITS = [
  {
    license: 'SIL Open Font License 1.1',
    names: ['Inter (The Inter Project Authors)', 'Vazirmatn (The Vazirmatn Project Authors)'],
  },
  {
    license: 'MIT License',
    names: [
      'React',
      'React Native',
      'Expo',
      'Ionicons',
      'TanStack Query',
      'Zustand',
      'axios',
      'Zod',
      'React Hook Form',
      'i18next',
      'date-fns',
      'FlashList',
      'Reanimated',
      'Gesture Handler',
      'React Native Screens',
      'React Native SVG',
      'Safe Area Context',
      'AsyncStorage',
      'NetInfo',
      'DateTimePicker',
      'expo-text-extractor',
      'fast-xml-parser',
      'fflate',
      'StableLib',
      'base64-js',
    ],
  },
  { license: 'ISC License', names: ['intl-pluralrules'] },
  { license: 'BSD 3-Clause License', names: ['SQLCipher (Zetetic LLC)', 'PDFium'] },
  { license: 'Apache License 2.0', names: ['Tesseract OCR'] },
];
