import { pluralIn } from '../plural.ts';
import type { Texts } from '../texts.ts';

const plural = pluralIn('es');
const named = (label: string, otherwise: string): string => (label ? `«${label}»` : otherwise);
const TAKE_ONE = 'Llévate una la próxima vez que salgas.';
const takeAlong = (label: string): string =>
  `Llévate ${named(label, 'tu bolsa')} la próxima vez que salgas.`;

export const texts: Texts = {
  categories: {
    clothing: 'Ropa',
    books: 'Libros',
    papers: 'Papeles',
    komono: 'Komono',
    sentimental: 'Objetos sentimentales',
  },
  push: {
    someone: 'Alguien',
    due: (count, step) => ({
      title: plural(count, { one: 'Un pequeño paso hoy', other: 'Hoy tienes # tareas previstas' }),
      body:
        count === 1
          ? `Lo siguiente es «${step}». Empieza por reunirlo todo en un solo lugar.`
          : `Empieza por «${step}». Con una basta para arrancar.`,
    }),
    overdue: (count, step) => ({
      title: 'Sigue donde lo dejaste',
      body:
        count === 1
          ? `«${step}» te espera. Diez minutos son un buen comienzo.`
          : `Te esperan ${count} tareas, y no hay prisa. Dedica diez minutos a «${step}».`,
    }),
    overdueUnnamed: (count) => ({
      title: 'Sigue donde lo dejaste',
      body: `${count === 1 ? 'Te espera una tarea' : `Te esperan ${count} tareas`}, y no hay prisa.`,
    }),
    bagsDue: (several) => ({ title: `${several} bolsas están listas para salir`, body: TAKE_ONE }),
    bagsOverdue: (several) => ({
      title: `${several} bolsas siguen junto a la puerta`,
      body: TAKE_ONE,
    }),
    bagDue: (label) => ({ title: 'Lista para salir hoy', body: takeAlong(label) }),
    bagOverdue: (label) => ({ title: 'Sigue junto a la puerta', body: takeAlong(label) }),
    notSure: (label) => ({
      title: 'Es hora de otro vistazo',
      body: `${named(label, 'Tu caja de dudas')} ya cumplió su plazo. ¿Te hizo falta algo de lo que hay dentro?`,
    }),
    unsold: (label) => ({
      title: '¿Aún sin vender?',
      body: `También puedes donar ${named(label, 'lo que queda')}.`,
    }),
    encouraged: (name) => ({
      title: `${name} te dio ánimos en tu publicación`,
      body: 'Tus avances se notan. Sigue así.',
    }),
    commented: (name) => `${name} comentó tu publicación`,
    followed: (name) => ({
      title: `${name} empezó a seguirte`,
      body: 'Mira cómo va su recorrido.',
    }),
    gathered: (several, name, others) => ({
      title: `${several} reacciones más en la comunidad`,
      body:
        others === 0
          ? `De ${name}`
          : `De ${name} y ${plural(others, { one: 'otra persona', other: 'otras # personas' })}`,
    }),
    joined: (name) => `${name} se unió a tu recorrido`,
    joinedToHelp: 'Ya puedes ordenar en compañía.',
    joinedToWatch: 'Ya puede seguir tus avances.',
    news: 'Novedad en la biblioteca',
    postHidden: 'El equipo editorial ha ocultado tu publicación',
    commentHidden: 'El equipo editorial ha ocultado tu comentario',
    seeRules: 'Ya no es visible para los demás. Las normas de la comunidad explican cómo reclamar.',
  },
  calendar: {
    name: 'Orden en casa',
    start: 'Empieza tu recorrido',
    item: (title) => `Ordenar: ${title}`,
    items: (category, several) => `Ordenar ${category}: ${several} tareas`,
    errands: {
      donate: 'Donar',
      sell: 'Vender o donar',
      give: 'Regalar',
      recycle: 'Reciclar',
      bin: 'Tirar a la basura',
      notSure: 'Volver a mirar',
    },
    bag: (errand, label) => `${errand}: ${label}`,
    unlabelledBag: 'una bolsa',
    unlabelledBox: 'la caja de dudas',
    bags: (several) => `Sacar de casa: ${several} bolsas`,
    more: (count) => `y ${count} más`,
  },
  frame: {
    motto: 'Una categoría a la vez.',
    unsubscribe: 'Darse de baja',
    openApp: 'Abrir la app',
  },
  signIn: {
    subject: (code) => `${code} es tu código de acceso`,
    title: 'Iniciar sesión',
    body: 'Escribe este código donde lo pediste.',
    button: 'O inicia sesión en este dispositivo',
    small: (minutes) =>
      `Cualquiera de los dos sirve una sola vez, durante ${minutes} minutos. Si no pediste este correo, puedes ignorarlo.`,
  },
  newAddress: {
    title: 'Confirma tu nueva dirección',
    body: 'Escribe este código en la app para iniciar sesión con esta dirección a partir de ahora.',
    small: (minutes) =>
      `Sirve durante ${minutes} minutos. Si no lo pediste, no se lo des a nadie y nada cambiará.`,
  },
  addressChanged: {
    title: 'Tu dirección ha cambiado',
    body: (address) => `Ahora inicias sesión con ${address}, y ya no con esta dirección.`,
    advice:
      'Si fuiste tú, no tienes que hacer nada. Si no, avisa cuanto antes a quienes administran este servidor.',
    button: 'Contactar',
  },
  deleted: {
    title: 'Tu cuenta se ha eliminado',
    body: 'Tu perfil, tus listas, notas, fotos, publicaciones y comentarios se han borrado del servidor. Este es el último correo que te enviamos.',
    thanks: 'Gracias por ordenar con nosotros. Puedes volver a empezar cuando quieras.',
    small:
      'La última copia de seguridad automática que los contiene caduca en un máximo de 28 días.',
  },
  weekly: {
    title: 'Tu semana de orden',
    done: (name, count) =>
      `Bien hecho, ${name}. Esta semana terminaste ${plural(count, { one: '# tarea', other: '# tareas' })}.`,
    paused: (name) => `Tu plan está en pausa, ${name}. Te esperará.`,
    finished: (name) => `Toda tu casa está en orden, ${name}. Disfrútala.`,
    quiet: (name) =>
      `Una semana tranquila, ${name}, y no pasa nada. Basta un pequeño paso para volver a empezar.`,
    nextStep: 'Tu próximo pequeño paso',
    openItem: 'Abrir esta tarea',
    replies: (count) =>
      plural(count, {
        one: 'Una respuesta a tu publicación',
        other: '# respuestas a tus publicaciones',
      }),
    openPost: 'Abrir la publicación',
    allReplies: 'Ver todas las respuestas',
    small: 'Recibes esto porque activaste el correo semanal en Ajustes.',
    stop: {
      title: '¿Dejar de recibir el correo semanal?',
      body: 'Tu cuenta, tus recordatorios y tus correos de acceso siguen igual.',
    },
    stopped: {
      title: 'Te has dado de baja',
      body: 'El correo semanal está desactivado. Puedes volver a activarlo en Ajustes.',
    },
  },
};
