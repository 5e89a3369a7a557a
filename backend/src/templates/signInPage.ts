import { SIGN_IN_APP_URL, type Language } from '../../../common/api';
import { renderCard, type CardText } from './layout';

const TEXT_BY_LANGUAGE: Record<Language, CardText> = {
  en: {
    title: 'Almost there',
    body: 'Open Hexmile to finish signing in.',
    action: 'Open Hexmile',
    footnote:
      'On a computer? Open the email on the phone where you asked for the link. Visiting this page doesn’t use it up.',
  },
  es: {
    title: 'Ya casi está',
    body: 'Abre Hexmile para terminar de iniciar sesión.',
    action: 'Abrir Hexmile',
    footnote:
      '¿Estás en una computadora? Abre el correo en el teléfono desde el que pediste el enlace. Visitar esta página no lo invalida.',
  },
};

/** Passes the token on to the app. It is in the URL fragment, which only the browser can read. */
export const SIGN_IN_SCRIPT =
  "document.getElementById('action').href += location.hash;";

/** Renders the page that a sign-in link shows where the system does not hand the link to the app. */
export function renderSignInPage(language: Language): string {
  return renderCard({
    language,
    text: TEXT_BY_LANGUAGE[language],
    actionUrl: SIGN_IN_APP_URL,
    script: SIGN_IN_SCRIPT,
  });
}
