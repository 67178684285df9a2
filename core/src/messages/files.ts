import type { ErrorCatalog } from './format';

export const fileErrors = {
  file_required: {
    en: 'Send the file in the multipart field “file”',
    fr: 'Envoyez le fichier dans le champ multipart « file »',
  },
  file_too_large: {
    status: 413,
    en: 'A file can be {{megabytes}} MB at most',
    fr: 'Un fichier ne peut pas dépasser {{megabytes}} Mo',
  },
  file_type_unsupported: {
    en: 'Use a JPEG, PNG or WebP photo, or a PDF',
    fr: 'Utilisez une photo JPEG, PNG ou WebP, ou un PDF',
  },
  file_is_heic: {
    en: 'HEIC photos cannot be read. Save the photo as a JPEG',
    fr: 'Les photos HEIC sont illisibles. Enregistrez la photo en JPEG',
  },
  file_unreadable: {
    en: 'This file is damaged or protected by a password',
    fr: 'Ce fichier est endommagé ou protégé par un mot de passe',
  },
  file_kind_mismatch: {
    en: 'This kind of file cannot be attached here',
    fr: 'Ce type de fichier ne peut pas être joint ici',
  },
  image_too_large: {
    en: 'A photo can be {{megapixels}} megapixels at most',
    fr: 'Une photo ne peut pas dépasser {{megapixels}} mégapixels',
  },
  audio_empty: {
    en: 'This recording is empty or too short. Record it again',
    fr: 'Cet enregistrement est vide ou trop court. Recommencez',
  },
  audio_too_long: {
    en: 'A voice note can be {{seconds}} s at most',
    fr: 'Un message vocal ne peut pas dépasser {{seconds}} s',
  },
  audio_codec_unsupported: {
    en: 'Use an AAC (M4A) or WAV recording',
    fr: 'Utilisez un enregistrement AAC (M4A) ou WAV',
  },
  pdf_too_long: {
    en: 'A PDF can have {{pageCount}} pages at most',
    fr: 'Un PDF ne peut pas dépasser {{pageCount}} pages',
  },
} satisfies ErrorCatalog;
