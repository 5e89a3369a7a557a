import { version } from '../../../package.json';
import type { DocumentText } from './documentText';

const en: DocumentText = {
  headline: 'The rules of the road',
  introduction:
    'Hexmile is free, and it’s shared with real people on real roads. By creating a profile, you agree to these terms.',
  revision: `Applies to Hexmile ${version}`,
  highlights: [
    {
      title: 'Drive safely',
      text: 'Never touch the app while driving. No cell is worth a risk.',
    },
    {
      title: 'Play fair',
      text: 'Claim only what you really drove, with one account.',
    },
    {
      title: 'Respect other drivers',
      text: 'We don’t tolerate offensive names or harassment.',
    },
  ],
  sections: [
    {
      id: 'safety',
      title: 'Safety comes first',
      blocks: [
        'You alone are responsible for how you drive. Obey traffic laws, keep off private and closed roads, and leave your phone alone until you’ve parked. Hexmile never ranks speed, and nothing in it is an invitation to race.',
        'Statistics are estimates from your phone’s sensors. Don’t rely on them for navigation, or as proof for taxes, insurance or the police.',
      ],
    },
    {
      id: 'account',
      title: 'Your account',
      blocks: [
        'You must be at least 16, and allowed to drive where you live. Keep your email account secure, because it’s how you sign in.',
        'Your drives are yours. You let us show your name, car, club, cells and totals to other drivers, as the privacy policy describes. You can delete your account at any time.',
      ],
    },
    {
      id: 'conduct',
      title: 'What isn’t allowed',
      blocks: [
        [
          '**Offensive names:** a driver or club name that is obscene, hateful or threatening, or that pretends to be someone else.',
          '**Harassment:** pestering or intimidating anyone, or using the map to follow them or find where they live.',
          '**Cheating:** invented drives, faked locations, trips that weren’t by car, or more than one account.',
          '**Abusing the service:** overloading it, or collecting other drivers’ data from it.',
        ],
      ],
    },
    {
      id: 'reports',
      title: 'Blocking and reporting',
      blocks: [
        'Tap a driver to block or report them, or open a club’s menu to report the club. We review every report, and don’t tell anyone who made it. If someone is in danger, call your local emergency number first.',
        'If you break these terms, we may reset your name or your club’s name, or suspend your account, without warning. A suspended driver leaves the leaderboards and loses their cells, friends and club. The drives on their phone stay. To appeal, write to {email}.',
      ],
    },
    {
      id: 'service',
      title: 'The service',
      blocks: [
        'Hexmile’s source code is available under the MIT licence. The app and the game are provided as they are, without warranty: a drive can be missed, and the game can change, pause or end. As far as the law allows, we aren’t liable for losses from using them. Your legal rights as a consumer are unaffected.',
        'If these terms change, the new version will be on this page. If you don’t agree with it, you can delete your account and keep recording on your phone.',
      ],
    },
    {
      id: 'contact',
      title: 'Contact',
      blocks: ['Questions about these terms? Write to {email}.'],
    },
  ],
};

const es: DocumentText = {
  headline: 'Las reglas del camino',
  introduction:
    'Hexmile es gratis, y se comparte con personas reales en calles reales. Al crear un perfil, aceptas estas condiciones.',
  revision: `Se aplica a Hexmile ${version}`,
  highlights: [
    {
      title: 'Conduce con cuidado',
      text: 'Nunca toques la app al volante. Ninguna celda vale un riesgo.',
    },
    {
      title: 'Juega limpio',
      text: 'Gana solo lo que de verdad recorriste, con una sola cuenta.',
    },
    {
      title: 'Respeta a los demás',
      text: 'No toleramos los nombres ofensivos ni el acoso.',
    },
  ],
  sections: [
    {
      id: 'safety',
      title: 'La seguridad es lo primero',
      blocks: [
        'Solo tú respondes por cómo conduces. Cumple las normas de tránsito, no entres en caminos privados o cerrados y no toques el teléfono hasta estacionar. Hexmile nunca clasifica por velocidad, y nada en la app invita a correr.',
        'Las estadísticas son estimaciones de los sensores de tu teléfono. No las uses para orientarte ni como prueba ante el fisco, una aseguradora o la policía.',
      ],
    },
    {
      id: 'account',
      title: 'Tu cuenta',
      blocks: [
        'Debes tener al menos 16 años y permiso para conducir donde vives. Protege tu cuenta de correo, porque con ella inicias sesión.',
        'Tus viajes son tuyos. Nos permites mostrar tu nombre, auto, club, celdas y totales a otros conductores, como describe la política de privacidad. Puedes eliminar tu cuenta cuando quieras.',
      ],
    },
    {
      id: 'conduct',
      title: 'Qué no está permitido',
      blocks: [
        [
          '**Nombres ofensivos:** un nombre de conductor o de club obsceno, de odio o amenazante, o que suplante a otra persona.',
          '**Acoso:** molestar o intimidar a alguien, o usar el mapa para seguirle o averiguar dónde vive.',
          '**Trampas:** viajes inventados, ubicaciones falsas, trayectos que no fueron en auto o más de una cuenta.',
          '**Abuso del servicio:** sobrecargarlo o usarlo para recopilar datos de otros conductores.',
        ],
      ],
    },
    {
      id: 'reports',
      title: 'Bloqueos y denuncias',
      blocks: [
        'Toca a un conductor para bloquearlo o denunciarlo, o abre el menú de un club para denunciar el club. Revisamos cada denuncia y no revelamos quién la hizo. Si alguien está en peligro, llama primero a emergencias.',
        'Si incumples estas condiciones, podemos restablecer tu nombre o el de tu club, o suspender tu cuenta, sin aviso previo. Una cuenta suspendida sale de las clasificaciones y pierde sus celdas, sus amistades y su club. Los viajes de su teléfono se conservan. Para pedir una revisión, escribe a {email}.',
      ],
    },
    {
      id: 'service',
      title: 'El servicio',
      blocks: [
        'El código de Hexmile está disponible bajo la licencia MIT. La app y el juego se ofrecen tal como están, sin garantía: un viaje puede quedar sin grabar, y el juego puede cambiar, pausarse o terminar. Hasta donde la ley lo permita, no respondemos por pérdidas derivadas de su uso. Tus derechos legales como consumidor no cambian.',
        'Si estas condiciones cambian, la nueva versión estará en esta página. Si no la aceptas, puedes eliminar tu cuenta y seguir grabando en tu teléfono.',
      ],
    },
    {
      id: 'contact',
      title: 'Contacto',
      blocks: ['¿Tienes dudas sobre estas condiciones? Escribe a {email}.'],
    },
  ],
};

export const TERMS_TEXT = { en, es };
