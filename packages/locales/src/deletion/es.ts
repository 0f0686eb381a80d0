import type { deletion as english } from './en';

export const deletion: typeof english = {
  deletion: {
    title: 'Eliminar la cuenta',
    warning: 'Es definitivo. Nadie podrá recuperar nada, y nada quedará en «Eliminados hace poco».',
    whatGoes: 'Lo que se eliminará',
    palace: 'Su palacio «{{name}}»',
    everyRoom: 'Todas las salas y todo lo que usted u otros hayan colgado en ellas.',
    memories_one: '{{count, number}} recuerdo',
    memories_other: '{{count, number}} recuerdos',
    people_one: '{{count, number}} persona en el árbol genealógico',
    people_other: '{{count, number}} personas en el árbol genealógico',
    interviews_one: '{{count, number}} entrevista',
    interviews_other: '{{count, number}} entrevistas',
    visitors_one: '{{count, number}} visitante perderá el acceso',
    visitors_other: '{{count, number}} visitantes perderán el acceso',
    contributed_one: '{{count, number}} recuerdo que colgó en el palacio de otra persona',
    contributed_other: '{{count, number}} recuerdos que colgó en palacios de otras personas',
    waiting: 'Lo que sigue pendiente de subir en este dispositivo',
    waitingHint: 'No estará en ninguna exportación ni quedará para la familia.',
    accountHint:
      'Su nombre, correo, llaves de acceso, exportaciones y plan de legado. Se cerrará su sesión en todos los dispositivos.',
    unlessLeft: 'Salvo que active «Dejarlos a la familia» más abajo.',
    leave: 'Dejarlos a la familia',
    leaveHint: 'Lo que colgó en palacios de otras personas se queda allí, sin su nombre.',
    handedOn: 'Un palacio que usted ha traspasado conserva todo lo que contiene.',
    keepCopy: 'Guarde antes una copia',
    keepCopyHint:
      'Puede que sean las únicas copias. Descargue su exportación antes de seguir, porque su enlace también se eliminará.',
    confirm: 'Confirme su decisión',
    typeName: 'Escriba el nombre del palacio: {{text}}',
    typeAddress: 'Escriba su dirección de correo: {{text}}',
    submit: 'Eliminar todo para siempre',
    changed:
      'No se ha eliminado nada, porque sus palacios han cambiado mientras tanto. Vuelva a leer esta página.',
    doneTitle: 'Su cuenta se ha eliminado',
    doneText:
      'Se ha cerrado su sesión en todas partes y sus archivos se están borrando. Puede volver a empezar cuando quiera.',
  },
};
