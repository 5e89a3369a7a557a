import {
  SIGN_IN_LINK_LIFETIME_MINUTES,
  type Language,
} from '../../../common/api';
import type { MailContent } from '../mail/mailer';
import { renderLinkMail, type CardText } from './layout';

const TEXT_BY_LANGUAGE: Record<Language, CardText> = {
  en: {
    title: 'Sign in to Hexmile',
    body: `Open this link on the phone where you asked for it. It works once and expires in ${SIGN_IN_LINK_LIFETIME_MINUTES} minutes.`,
    action: 'Sign in',
    footnote:
      'Didn’t ask for this? You can ignore this email. Nobody can sign in without the link.',
  },
  es: {
    title: 'Inicia sesión en Hexmile',
    body: `Abre este enlace en el teléfono desde el que lo pediste. Sirve una sola vez y vence en ${SIGN_IN_LINK_LIFETIME_MINUTES} minutos.`,
    action: 'Iniciar sesión',
    footnote:
      '¿No lo pediste? Puedes ignorar este correo. Nadie puede iniciar sesión sin el enlace.',
  },
};

export function renderSignInMail(
  link: string,
  language: Language,
): MailContent {
  return renderLinkMail(link, language, TEXT_BY_LANGUAGE[language]);
}
