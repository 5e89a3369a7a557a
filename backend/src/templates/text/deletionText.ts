import type { Language } from '../../../../common/api';

export const DELETION_LINK_LIFETIME_MINUTES = 60;
export const CONFIRMATION_WORD = 'DELETE';

const en = {
  request: {
    title: 'Delete your account',
    introduction:
      'You don’t need the app for this. We’ll email you a link, and nothing is deleted until you open it and confirm.',
    label: 'The email address of your Hexmile account',
    error: 'Enter an address like name@example.com.',
    action: 'Email me a link',
    notes: [
      'Still have the app? You can also go to Settings, then Delete account.',
      'If you sign in with Apple, we may not have your address. Sign in to the app and delete your account there, or write to {email}.',
    ],
  },
  erased: {
    title: 'Erased for good, at once',
    items: [
      'Your profile and email address',
      'Your drive summaries, cells, ranks and trophies',
      'Your friends, blocks and reports',
      'Your club membership. A club you own passes to its longest-standing member',
    ],
  },
  kept: {
    title: 'Stays on your phone',
    items: [
      'Your drives, their statistics and their all-time map, until you delete them or the app',
    ],
  },
  sent: {
    title: 'Check your inbox',
    message: `If that address has a Hexmile account, a link is on its way. It expires in ${DELETION_LINK_LIFETIME_MINUTES} minutes.`,
    note: 'Nothing after a few minutes? Look in your spam folder, or write to {email}.',
  },
  mail: {
    title: 'Delete your Hexmile account',
    body: `Open this link to delete the account that uses this address. You’ll be asked to confirm. The link expires in ${DELETION_LINK_LIFETIME_MINUTES} minutes.`,
    action: 'Continue',
    footnote:
      'Didn’t ask for this? You can ignore this email, and your account stays as it is.',
  },
  confirmation: {
    title: 'This can’t be undone',
    introduction:
      'You’re about to delete the Hexmile account of the address that received this link.',
    label: `Type ${CONFIRMATION_WORD} to confirm`,
    error: `That doesn’t say ${CONFIRMATION_WORD}. Nothing was deleted.`,
    action: 'Delete my account',
    note: 'Changed your mind? Just close this page.',
    noScript:
      'To delete your account, turn on JavaScript and open the link again.',
  },
  deleted: {
    title: 'Your account is deleted',
    message:
      'Its data is gone from Hexmile’s server. The drives on your phone are still there. Thanks for driving with us.',
  },
  expired: {
    title: 'That link no longer works',
    message: 'It has expired, or the account was already deleted.',
  },
  restart: 'Get a new link',
  rateLimited: {
    title: 'Too many tries',
    message: 'Wait a minute, then go back and try again.',
  },
  failed: {
    title: 'That didn’t work',
    message:
      'Go back and try again in a moment. If it keeps happening, write to {email}.',
  },
};

const es: typeof en = {
  request: {
    title: 'Elimina tu cuenta',
    introduction:
      'No necesitas la app. Te enviaremos un enlace, y no se elimina nada hasta que lo abras y confirmes.',
    label: 'El correo de tu cuenta de Hexmile',
    error: 'Escribe una dirección como nombre@ejemplo.com.',
    action: 'Enviarme un enlace',
    notes: [
      '¿Todavía tienes la app? También puedes ir a Ajustes y tocar Eliminar cuenta.',
      'Si inicias sesión con Apple, puede que no tengamos tu correo. Entra en la app y elimina tu cuenta allí, o escribe a {email}.',
    ],
  },
  erased: {
    title: 'Se borra al instante y para siempre',
    items: [
      'Tu perfil y tu correo',
      'Tus resúmenes de viaje, celdas, puestos y trofeos',
      'Tus amistades, bloqueos y denuncias',
      'Tu lugar en el club. Si diriges uno, pasa a su miembro más antiguo',
    ],
  },
  kept: {
    title: 'Se queda en tu teléfono',
    items: [
      'Tus viajes, sus estadísticas y su mapa histórico, hasta que los borres o desinstales la app',
    ],
  },
  sent: {
    title: 'Revisa tu correo',
    message: `Si esa dirección tiene una cuenta de Hexmile, el enlace ya va en camino. Vence en ${DELETION_LINK_LIFETIME_MINUTES} minutos.`,
    note: '¿No llega en unos minutos? Mira en el correo no deseado, o escribe a {email}.',
  },
  mail: {
    title: 'Elimina tu cuenta de Hexmile',
    body: `Abre este enlace para eliminar la cuenta que usa esta dirección. Te pediremos que lo confirmes. El enlace vence en ${DELETION_LINK_LIFETIME_MINUTES} minutos.`,
    action: 'Continuar',
    footnote:
      '¿No lo pediste? Puedes ignorar este correo, y tu cuenta seguirá como está.',
  },
  confirmation: {
    title: 'No se puede deshacer',
    introduction:
      'Vas a eliminar la cuenta de Hexmile de la dirección que recibió este enlace.',
    label: `Escribe ${CONFIRMATION_WORD} para confirmar`,
    error: `Ahí no dice ${CONFIRMATION_WORD}. No se eliminó nada.`,
    action: 'Eliminar mi cuenta',
    note: '¿Cambiaste de idea? Solo cierra esta página.',
    noScript:
      'Para eliminar tu cuenta, activa JavaScript y vuelve a abrir el enlace.',
  },
  deleted: {
    title: 'Tu cuenta fue eliminada',
    message:
      'Sus datos ya no están en el servidor de Hexmile. Los viajes de tu teléfono siguen allí. Gracias por acompañarnos.',
  },
  expired: {
    title: 'Ese enlace ya no sirve',
    message: 'Venció, o la cuenta ya fue eliminada.',
  },
  restart: 'Pedir otro enlace',
  rateLimited: {
    title: 'Demasiados intentos',
    message: 'Espera un minuto, vuelve atrás e inténtalo de nuevo.',
  },
  failed: {
    title: 'Algo salió mal',
    message:
      'Vuelve atrás e inténtalo en un momento. Si sigue pasando, escribe a {email}.',
  },
};

export const DELETION_TEXT: Record<Language, typeof en> = { en, es };
