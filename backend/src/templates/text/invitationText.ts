import type { Language } from '../../../../common/api';

const EN = {
  label: 'You’re invited',
  driver: {
    headline: '{name} challenges you to claim the map',
    introduction:
      'Hexmile turns everyday drives into territory. Add each other as friends and see who holds more when the month ends.',
  },
  anonymous: {
    headline: 'Who will hold the map?',
    introduction:
      'Hexmile turns everyday drives into territory. Open this invitation in the app to carry on.',
  },
  club: {
    headline: 'Hold the map with {name}',
    introduction:
      'Hexmile turns everyday drives into territory. Join the club, and every cell you hold counts for it too.',
  },
  members: { one: 'member', other: 'members' },
  cells: { one: 'cell held', other: 'cells held' },
  openApp: 'Open in Hexmile',
  installHint:
    'No Hexmile yet? Install it on your phone, then open this link again. It’s free.',
  highlights: [
    {
      title: 'Just drive',
      text: 'Recording starts when you set off and ends when you park.',
    },
    {
      title: 'Claim cells',
      text: 'The map is made of cells. Each one you drive through is yours until someone takes it.',
    },
    {
      title: 'Routes stay on your phone',
      text: 'No ads, no tracking and no speed leaderboard.',
    },
  ],
  incompleteLink: {
    title: 'This link is incomplete',
    message: 'Part of it got lost on the way. Ask for the invitation again.',
  },
  clubNotFound: {
    title: 'This club is gone',
    message:
      'Its owner deleted it, or its last member left. You can find another in Hexmile, or start your own.',
  },
};

/** `{name}` stands for the driver's or the club's name. */
export const INVITATION_TEXT: Record<Language, typeof EN> = {
  en: EN,
  es: {
    label: 'Tienes una invitación',
    driver: {
      headline: '{name} te desafía a conquistar el mapa',
      introduction:
        'Hexmile convierte los viajes de cada día en territorio. Agréguense como amigos y vean quién tiene más a fin de mes.',
    },
    anonymous: {
      headline: '¿Quién se quedará con el mapa?',
      introduction:
        'Hexmile convierte los viajes de cada día en territorio. Abre esta invitación en la app para continuar.',
    },
    club: {
      headline: 'Conquista el mapa con {name}',
      introduction:
        'Hexmile convierte los viajes de cada día en territorio. Únete al club y cada celda tuya sumará también para él.',
    },
    members: { one: 'miembro', other: 'miembros' },
    cells: { one: 'celda', other: 'celdas' },
    openApp: 'Abrir en Hexmile',
    installHint:
      '¿Aún no tienes Hexmile? Instálala en tu teléfono y vuelve a abrir este enlace. Es gratis.',
    highlights: [
      {
        title: 'Solo conduce',
        text: 'La grabación empieza cuando arrancas y termina cuando estacionas.',
      },
      {
        title: 'Conquista celdas',
        text: 'El mapa se divide en celdas. Cada una que cruzas es tuya hasta que alguien te la quite.',
      },
      {
        title: 'Tus rutas quedan en tu teléfono',
        text: 'Sin anuncios, sin rastreo y sin clasificación por velocidad.',
      },
    ],
    incompleteLink: {
      title: 'Este enlace está incompleto',
      message:
        'Se perdió una parte por el camino. Pide que te envíen la invitación otra vez.',
    },
    clubNotFound: {
      title: 'Este club ya no existe',
      message:
        'Lo eliminó quien lo dirigía, o salió su último miembro. En Hexmile puedes buscar otro o fundar el tuyo.',
    },
  },
};
