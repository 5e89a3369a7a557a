// docs/privacy.md states the same facts in technical terms. Change both together.
import { version } from '../../../package.json';
import type { DocumentText } from './documentText';

const en: DocumentText = {
  headline: 'Your routes stay on your phone',
  introduction:
    'Hexmile records your drives and turns them into a game. Here is everything that leaves your phone, who sees it and how to erase it.',
  revision: `Applies to Hexmile ${version}`,
  highlights: [
    {
      title: 'Routes are never uploaded',
      text: 'GPS positions, top speed and motion data stay on your phone.',
    },
    {
      title: 'Claimed cells are visible',
      text: 'If you play, other drivers see the map cells you hold. Those near a drive’s start and end are left out.',
    },
    {
      title: 'No ads, no tracking',
      text: 'There are no analytics either, and we never sell your data.',
    },
  ],
  sections: [
    {
      id: 'phone',
      title: 'What stays on your phone',
      blocks: [
        'To notice and record a drive, the app uses your location and motion sensors, also in the background if you allow it. Routes, GPS positions, places, top speed, elevation, motion data and drive names are stored only on your phone, and are left out of iCloud and Android backups.',
        'They go elsewhere only when you share a card or export your drives. An export holds your complete routes. You can record without an account. The app then contacts us only to show our contact address.',
      ],
    },
    {
      id: 'server',
      title: 'What we receive if you sign in',
      blocks: [
        [
          '**Your account:** your email address. With Sign in with Apple, an identifier and a token from Apple, and your address unless you hide it.',
          '**Your profile:** display name, home city, car and whether you’re hidden.',
          '**Each drive:** its date, end time, distance, duration and start city, and the cells it crossed, in no particular order.',
          '**Other drivers:** your friends, requests, club, blocks and reports.',
          '**What you look at:** the area of the season map, your searches, the app’s language and your internet address. We use these to answer and to limit abuse, and don’t store them.',
        ],
        'Cells are hexagons about 350 m wide, so they are location data: together they show which roads you took. The app leaves out the cells near where each drive starts and ends, unless you turn that off. This hides the exact spot, but many drives can still reveal the neighbourhood. An app that doesn’t have this setting yet sends those cells too, so keep yours up to date.',
        'We use this data only to run your account and the game, and to keep both safe.',
      ],
    },
    {
      id: 'drivers',
      title: 'What other drivers see',
      blocks: [
        [
          '**On the map,** any signed-in driver sees the cells you hold as soon as your drive is sent. Tapping one shows your name, your car and the hour you claimed it.',
          '**On leaderboards, in search and in clubs,** they see your name and car, your totals, ranks and trophies, the city you play for and your club.',
          '**Friends** can also compare drive counts and active days with you.',
          '**Your invitation link** shows your name to anyone who opens it, even without an account, unless you’re hidden. A club’s link shows its name, city and totals, and none of its members.',
        ],
        'Nobody sees your email address, your speed or how long a drive took. A driver you block or report isn’t notified.',
      ],
    },
    {
      id: 'others',
      title: 'Who else receives data',
      blocks: [
        [
          '**Mapbox** supplies the maps. It receives your internet address and the area on screen, even if you’re not signed in, and counts app users for billing. Opening a drive loads the map along its route. Its location telemetry is off.',
          '**Our hosting and email providers** run the server and deliver its emails: sign-in links, deletion links and the reports sent to us.',
          '**Apple** takes part if you use Sign in with Apple.',
        ],
        'Your phone’s own location and activity services, from Apple or Google, follow their own settings. These pages use no cookies.',
      ],
    },
    {
      id: 'retention',
      title: 'How long we keep it',
      blocks: [
        'Your account, profile, drive summaries and the history of your cells stay until you delete your account. Deleting a drive on your phone doesn’t remove what it already sent.',
        'Deleting your account erases all of it from our database at once, with your blocks and the reports by or about you. It doesn’t recall emails already sent, and a database backup keeps its copy until that backup is replaced.',
      ],
    },
    {
      id: 'choices',
      title: 'Your choices',
      blocks: [
        [
          '**Device-only** stops requests to us and for maps, except for a drive you choose to send. Mapbox may still finish counting a map you opened earlier.',
          '**Hide from public leaderboards** shows your name there and on your cells only to friends. Your cells stay on the map, your club’s owner still sees you, and a search for your exact name still finds you.',
          '**Block** a driver, and you no longer see each other’s names. Your cells and scores stay visible to them, without your name.',
          '**Export** your drives or **delete your account** in Settings. You can also delete it with the link at the end of this page.',
        ],
      ],
    },
    {
      id: 'contact',
      title: 'Contact',
      blocks: [
        'For a copy of your data, a correction, an objection or any question, write to {email}. You can also complain to your local data protection authority.',
      ],
    },
  ],
};

const es: DocumentText = {
  headline: 'Tus rutas se quedan en tu teléfono',
  introduction:
    'Hexmile graba tus viajes y los convierte en un juego. Esto es todo lo que sale de tu teléfono, quién lo ve y cómo borrarlo.',
  revision: `Se aplica a Hexmile ${version}`,
  highlights: [
    {
      title: 'Las rutas nunca se suben',
      text: 'Las posiciones GPS, la velocidad máxima y los datos de movimiento se quedan en tu teléfono.',
    },
    {
      title: 'Tus celdas son visibles',
      text: 'Si juegas, otros conductores ven tus celdas del mapa. Se omiten las cercanas al inicio y al final de cada viaje.',
    },
    {
      title: 'Sin anuncios ni rastreo',
      text: 'Tampoco hay analíticas, y nunca vendemos tus datos.',
    },
  ],
  sections: [
    {
      id: 'phone',
      title: 'Qué se queda en tu teléfono',
      blocks: [
        'Para detectar y grabar un viaje, la app usa tu ubicación y los sensores de movimiento, también en segundo plano si lo permites. Las rutas, posiciones GPS, lugares, velocidad máxima, altitud, datos de movimiento y nombres de viajes se guardan solo en tu teléfono, y no se incluyen en las copias de iCloud ni de Android.',
        'Solo salen de él cuando compartes una tarjeta o exportas tus viajes. Una exportación contiene tus rutas completas. Puedes grabar sin tener una cuenta. En ese caso, la app solo se conecta con nosotros para mostrar nuestro correo de contacto.',
      ],
    },
    {
      id: 'server',
      title: 'Qué recibimos si inicias sesión',
      blocks: [
        [
          '**Tu cuenta:** tu correo. Si inicias sesión con Apple, un identificador y una credencial de Apple, y tu correo salvo que lo ocultes.',
          '**Tu perfil:** nombre, ciudad, auto y si elegiste ocultarte.',
          '**Cada viaje:** fecha, hora de fin, distancia, duración, ciudad de salida y las celdas que cruzó, sin su orden.',
          '**Otros conductores:** tus amistades, solicitudes, club, bloqueos y denuncias.',
          '**Lo que consultas:** la zona del mapa de la temporada, tus búsquedas, el idioma de la app y tu dirección de internet. Los usamos para responder y limitar abusos, y no los guardamos.',
        ],
        'Las celdas son hexágonos de unos 350 m de ancho, así que son datos de ubicación: juntas muestran por qué calles pasaste. La app omite las celdas cercanas al inicio y al final de cada viaje, salvo que lo desactives. Así se oculta el punto exacto, pero muchos viajes pueden revelar el barrio. Una app que aún no tenga este ajuste envía también esas celdas, así que mantenla actualizada.',
        'Usamos estos datos solo para que tu cuenta y el juego funcionen, y para protegerlos.',
      ],
    },
    {
      id: 'drivers',
      title: 'Qué ven otros conductores',
      blocks: [
        [
          '**En el mapa,** cualquier conductor con sesión iniciada ve tus celdas en cuanto se envía tu viaje. Al tocar una, ve tu nombre, tu auto y la hora aproximada en que la ganaste.',
          '**En las clasificaciones, la búsqueda y los clubes,** ven tu nombre y tu auto, tus totales, puestos y trofeos, la ciudad por la que juegas y tu club.',
          '**Tus amigos** también pueden comparar contigo la cantidad de viajes y de días activos.',
          '**Tu enlace de invitación** muestra tu nombre a quien lo abra, aunque no tenga cuenta, salvo que te ocultes. El de un club muestra su nombre, su ciudad y sus totales, pero no a sus miembros.',
        ],
        'Nadie ve tu correo, tu velocidad ni cuánto duró un viaje. No avisamos a quien bloqueas o denuncias.',
      ],
    },
    {
      id: 'others',
      title: 'Quién más recibe datos',
      blocks: [
        [
          '**Mapbox** proporciona los mapas. Recibe tu dirección de internet y la zona en pantalla, aunque no hayas iniciado sesión, y cuenta usuarios para facturar. Al abrir un viaje se carga el mapa a lo largo de su ruta. Su telemetría de ubicación está desactivada.',
          '**Nuestros proveedores de alojamiento y de correo** mantienen el servidor y entregan sus mensajes: enlaces de acceso, enlaces de eliminación y las denuncias que recibimos.',
          '**Apple** interviene si inicias sesión con Apple.',
        ],
        'Los servicios de ubicación y actividad de tu teléfono, de Apple o de Google, siguen sus propios ajustes. Estas páginas no usan cookies.',
      ],
    },
    {
      id: 'retention',
      title: 'Cuánto tiempo los guardamos',
      blocks: [
        'Tu cuenta, tu perfil, los resúmenes de tus viajes y el historial de tus celdas se conservan hasta que elimines tu cuenta. Borrar un viaje en el teléfono no retira lo que ya se envió.',
        'Al eliminar tu cuenta, todo eso se borra al instante de nuestra base de datos, junto con tus bloqueos y las denuncias hechas por ti o sobre ti. Los correos ya enviados no se retiran, y una copia de seguridad de la base de datos conserva su contenido hasta que se reemplaza.',
      ],
    },
    {
      id: 'choices',
      title: 'Tú decides',
      blocks: [
        [
          '**Solo en el dispositivo** detiene las conexiones con nosotros y la descarga de mapas, salvo el viaje que elijas enviar. Mapbox puede terminar de contar un mapa que abriste antes.',
          '**Ocultarme en clasificaciones públicas** hace que solo tus amigos vean tu nombre en ellas y en tus celdas. Tus celdas siguen en el mapa, quien dirige tu club te sigue viendo y se te puede encontrar por tu nombre exacto.',
          '**Bloquea** a un conductor, y ninguno de los dos verá el nombre del otro. Seguirá viendo tus celdas y resultados, sin tu nombre.',
          '**Exporta** tus viajes o **elimina tu cuenta** en Ajustes. También puedes eliminarla con el enlace al final de esta página.',
        ],
      ],
    },
    {
      id: 'contact',
      title: 'Contacto',
      blocks: [
        'Para pedir una copia de tus datos, corregirlos, oponerte a su uso o hacer cualquier consulta, escribe a {email}. También puedes reclamar ante la autoridad de protección de datos de tu país.',
      ],
    },
  ],
};

export const PRIVACY_TEXT = { en, es };
