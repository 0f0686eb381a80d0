import type * as english from './en';

export const deviceProblems: typeof english.deviceProblems = {
  device_full:
    'Este dispositivo no ha podido guardarlo, seguramente porque está lleno. Libere espacio e inténtelo de nuevo. No se ha perdido nada.',
  file_lost:
    'Este dispositivo ya no tiene el archivo. Edite el recuerdo y vuelva a elegir el archivo.',
};

export const queue: typeof english.queue = {
  queue: {
    title: 'Pendiente de subir',
    held: 'Necesita su atención',
    notSent: 'Sin subir',
    sending: 'Subiendo: {{percent}}',
    change: 'Cambios pendientes de subir',
    deletion: 'Pendiente de eliminar',
    count_one: '{{count, number}} pendiente de subir',
    count_other: '{{count, number}} pendientes de subir',
    heldCount_one: '{{count, number}} necesita su atención',
    heldCount_other: '{{count, number}} necesitan su atención',
    safe: 'Todo esto está guardado en este dispositivo y se sube solo mientras la aplicación esté abierta.',
    stalled:
      'Ahora no se puede conectar con el palacio. No se pierde nada: la subida seguirá sola.',
    tryNow: 'Intentar ahora',
    retryAll: 'Intentar todo de nuevo',
    emptyTitle: 'No hay nada pendiente',
    emptyText: 'Todo lo que ha guardado está en el palacio.',
    move: 'Mover a otra sala',
    saveFile: 'Guardar el archivo en este dispositivo',
    saveVoice: 'Guardar la nota de voz en este dispositivo',
    discard: 'Descartar',
    discardQuestion: '¿Descartar «{{title}}»?',
    discardNew:
      'Aún no ha llegado al palacio, así que no se podrá recuperar. Su historia y su nota de voz también se perderán.',
    discardChange: 'Se perderán sus cambios. El recuerdo queda como está en el palacio.',
    discardConfirm: 'Sí, descartar',
    compare: 'Comparar y elegir',
    mine: 'Su versión',
    theirs: 'La otra versión',
    signOutQuestion: 'Aún no se ha subido todo',
    signOutText:
      'Lo pendiente puede quedarse en este dispositivo y se subirá cuando vuelva a iniciar sesión aquí. Si lo descarta, se perderá.',
    signOutKeep: 'Conservar y cerrar sesión',
    signOutDiscard: 'Descartar y cerrar sesión',
    saveAndNext: 'Guardar y seguir',
  },
};
