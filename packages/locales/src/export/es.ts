import type { exporting as english } from './en';

export const exporting: typeof english = {
  export: {
    title: 'Exportar todo',
    intro:
      'Un solo archivo zip con sus fotos, vídeos y grabaciones tal como los subió, y todas las historias, personas y entrevistas. Se abre sin esta aplicación.',
    ask: 'Preparar mi exportación',
    askAgain: 'Prepararla de nuevo',
    queued:
      'Estamos preparando su exportación y comprobando cada archivo. Puede salir de esta página: le enviaremos un correo cuando esté lista.',
    failed: 'No se ha podido preparar la exportación. En su palacio no ha cambiado nada.',
    gone: 'El enlace que ha abierto ha caducado o es de otra cuenta. Ha iniciado sesión como {{email}}.',
    ready: 'Su exportación está lista',
    holds_one: '{{count, number}} recuerdo, unos {{size}}',
    holds_other: '{{count, number}} recuerdos, unos {{size}}',
    damaged_one:
      '{{count, number}} elemento está dañado en el servidor y no se incluye. Su nombre está en MISSING.txt, dentro del zip.',
    damaged_other:
      '{{count, number}} elementos están dañados en el servidor y no se incluyen. Sus nombres están en MISSING.txt, dentro del zip.',
    download: 'Descargar el archivo zip',
    downloading: 'Descargando. Mantenga la aplicación abierta.',
    started: 'Su navegador está descargando el archivo. Lo encontrará entre sus descargas.',
    noRoom:
      'Este dispositivo no tiene espacio suficiente. Abra el enlace de abajo en un ordenador.',
    elsewhere: 'En otro dispositivo',
    onlyYou: 'Este enlace vale hasta el {{date}}, y solo si inicia sesión como {{email}}.',
    message: 'Mi exportación de Family Memory Palace',
  },
};
