import type { Pages } from '../texts.ts';

const RULES = `Aquí la gente muestra su casa, con desorden y todo. Estas normas hacen que eso siga siendo seguro. Se aplican a publicaciones, comentarios, fotos, nombres y perfiles.

## Sé amable

Anima a los demás. Da consejos cuando te los pidan. Nunca te burles de una casa ni de quien vive en ella.

## Lo privado, en privado

Mira bien una foto antes de publicarla. Deja fuera direcciones, documentos y caras de otras personas, y nunca difundas lo que alguien más ha compartido.

## Comparte lo que es tuyo

Publica tus propias palabras y fotos. Sin publicidad, sin ventas y sin hacerte pasar por otra persona.

## Lo que nunca se permite

No toleramos el acoso, las amenazas, el odio, el contenido sexual, nada que dañe o explote a menores ni nada que vaya contra la ley.

## Cuando se incumple una norma

Elige «Denunciar» en el menú de la publicación, el comentario o el perfil. Su autor no sabrá quién lo denunció. El equipo editorial puede ocultar lo escrito y suspender a un miembro de la comunidad. Un miembro suspendido conserva sus listas y sus fotos.

Si crees que el equipo editorial se equivocó, [escríbenos](/pages/contact).`;

const PRIVACY = `Esta app no muestra publicidad ni tiene rastreadores. Tus datos se guardan en tus dispositivos y en este servidor. La app del teléfono los deja fuera de las copias de seguridad del propio teléfono, como las de iCloud o Google.

## Lo que otros miembros no pueden ver

Tu dirección de correo, tus listas, tus notas y las fotos de tus tareas. A cada foto se le quitan la ubicación y otros datos ocultos antes de guardarla.

## Lo que los miembros pueden ver

Tu nombre, tu imagen y tu biografía, las categorías que has completado, a quién sigues y quién te sigue, y tus publicaciones, comentarios y ánimos. También ven tus metas, salvo que las hagas privadas. Una foto solo se muestra a otros cuando la publicas o la usas como imagen de perfil.

## Quién más tiene acceso

- Las personas que invitas a ordenar en compañía ven las listas, notas, fotos de tareas, sesiones y bolsas de ese recorrido, hasta que se van o las quitas. Nunca ven tu álbum de despedidas ni tu dirección de correo.
- El equipo editorial ve lo que se denuncia, se retiene para revisión o se oculta, y quién lo denunció.
- Quienes administran este servidor pueden acceder a todo lo que guarda. No hay cifrado de extremo a extremo.
- Los correos pasan por el proveedor de correo de este servidor.
- Si permites las notificaciones, pasan por Apple, Google o el fabricante de tu navegador. Nunca incluyen tus notas.
- Si activas el calendario, quien tenga su dirección, como el proveedor de tu calendario, puede leer los nombres y las fechas de tus tareas y bolsas pendientes.

## Lo que se guarda para que el servicio funcione

Tu zona horaria, tu idioma y tus ajustes de recordatorios. De cada dispositivo con sesión iniciada, su nombre, cuándo se usó por última vez y su dirección para notificaciones. Tu dirección de red, durante unas horas tras iniciar sesión, para limitar abusos.

Si eliminas tu cuenta o cambias de dirección mientras tu participación en la comunidad está suspendida, se guarda durante un año un código ilegible derivado de la dirección (un hash con clave). Solo sirve para suspender también de la comunidad una cuenta nueva con esa dirección. El equipo editorial puede eliminarlo.

## Lo que puedes hacer

En Ajustes puedes descargarlo todo en un archivo, cambiar tu dirección, cerrar la sesión de tus dispositivos y [eliminar tu cuenta](/pages/delete-account). Una tarea o foto que elimines se borra del servidor a los 30 días. Lo borrado desaparece de las copias de seguridad automáticas del servidor en un máximo de 28 días más. Si el servidor no puede hacer copias nuevas, conserva la última más tiempo, sin ninguna cuenta eliminada.

Para cualquier otra cosa, [escríbenos](/pages/contact).`;

const DELETE_ACCOUNT = `Puedes eliminar tu cuenta en la app, o en un navegador sin instalar nada.

1. Abre [Ajustes](/settings) e inicia sesión si se te pide.
2. Si quieres conservar tus notas y fotos, descarga antes tus datos.
3. Elige eliminar tu cuenta y confirma.

## Qué ocurre

Al instante se cierra la sesión en todos los dispositivos y los demás miembros dejan de verte. En un día como máximo, y normalmente en minutos, tu perfil, tus listas, notas, fotos, publicaciones y comentarios se borran del servidor. Un correo te avisa cuando termina.

No se puede deshacer. Puedes usar la misma dirección para una cuenta nueva de inmediato.

## Qué queda

Durante un año, el servidor guarda códigos ilegibles que solo indican que se eliminó una cuenta, para que tus otros dispositivos borren sus copias la próxima vez que se conecten. Si tu participación en la comunidad estaba suspendida, también queda durante un año un código ilegible derivado de tu dirección, y la suspensión se aplica a una cuenta nueva con esa dirección. El registro del equipo editorial conserva que se tomó una decisión, pero no sobre quién. Tu cuenta desaparece de las copias de seguridad automáticas del servidor en un máximo de 28 días. Cualquier otra copia depende de quienes lo administran.

Si ya no puedes iniciar sesión, [escríbenos](/pages/contact).`;

function contact(email: string | undefined): string {
  const reach = email
    ? `Escribe a [${email}](mailto:${email}) si tienes una pregunta, un problema o una solicitud sobre tus datos.`
    : 'Quienes administran este servidor no han publicado una dirección. Pregunta a quien te invitó.';
  return `${reach}

## Sobre algo que escribió un miembro

Elige «Denunciar» en el menú de la publicación, el comentario o el perfil. Llega directamente al equipo editorial. Si alguien está en peligro, llama primero al número de emergencias de tu zona.

## Sobre tu cuenta

Escribe desde la dirección con la que inicias sesión y nunca incluyas un código o enlace de acceso. También puedes descargar tus datos o [eliminar tu cuenta](/pages/delete-account) sin ayuda de nadie.`;
}

export const pages: Pages = (contactEmail) => ({
  rules: { title: 'Normas de la comunidad', markdown: RULES },
  privacy: { title: 'Privacidad', markdown: PRIVACY },
  contact: { title: 'Contacto', markdown: contact(contactEmail) },
  'delete-account': { title: 'Eliminar tu cuenta', markdown: DELETE_ACCOUNT },
});
