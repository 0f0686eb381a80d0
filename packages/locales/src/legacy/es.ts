import type { legacy as english } from './en';

export const legacy: typeof english = {
  legacy: {
    title: 'Plan de legado',
    intro:
      'Elija quién cuidará de «{{palace}}» cuando usted falte. Puede cambiar de idea en cualquier momento.',
    choosePalace: 'Cada uno de sus palacios tiene su propio plan.',
    noPalace: 'Cuando tenga un palacio propio, podrá elegir aquí quién cuidará de él.',
    status: {
      none: 'Aún no hay plan',
      draft: 'El plan aún no está completo',
      active: 'El plan está activo',
      confirmed: 'El traspaso ha comenzado',
      transferred: 'El palacio se ha traspasado',
      cancelled: 'El plan está cancelado',
    },
    meaning: {
      none: 'Nombre a una persona de confianza y al menos a un heredero.',
      draft: 'Se activará cuando tenga una persona de confianza y al menos un heredero.',
      active:
        'Cuando {{verifier}} confirme su fallecimiento, le escribiremos y esperaremos {{days}} días. Si inicia sesión, nada cambia. Si no, el palacio pasará a {{heir}}.',
      cancelled: 'El palacio no pasará a nadie. Guarde el plan para retomarlo.',
    },
    progress: {
      printed:
        'Este servidor no envía correos, así que no se ha avisado al propietario y los {{days}} días no han empezado. Pida a quien gestiona el servidor que configure el correo.',
      unsent:
        'El correo al propietario aún no ha salido. Seguimos intentándolo, y los {{days}} días empezarán cuando salga.',
      counting:
        'El palacio se traspasará el {{date}}, salvo que su propietario inicie sesión antes.',
    },
    noMail:
      'Este servidor no envía correos. No se ha avisado a nadie, y el palacio no podrá traspasarse hasta que se configure el correo.',
    verifierTitle: 'Su persona de confianza',
    verifierText: 'Alguien que nos avisará de su fallecimiento. También puede ser un heredero.',
    verifier: 'Correo de la persona de confianza',
    heirsTitle: 'Sus herederos',
    heirsText:
      'El primero será el propietario. Los demás podrán entrar en todas las salas, también en las privadas, y colgar recuerdos.',
    firstHeir: 'Correo del primer heredero',
    heir: 'Correo del heredero {{place}}',
    addHeir: 'Añadir un heredero',
    mostHeirs: 'Un plan puede nombrar a {{most}} herederos.',
    told: 'Cada persona que nombre recibirá un correo de aviso. Eso no le abre ninguna sala.',
    save: 'Guardar el plan',
    saved: 'Guardado. Su plan está activo.',
    savedDraft: 'Guardado, pero aún no activo. Necesita una persona de confianza y un heredero.',
    cancel: 'Cancelar el plan',
    cancelQuestion: '¿Cancelar su plan?',
    cancelConsequence:
      'El palacio no pasará entonces a nadie. Puede retomar el plan cuando quiera.',
    cancelYes: 'Sí, cancelarlo',
    keep: 'Mantener el plan',
  },
  verifier: {
    listTitle: 'Usted es la persona de confianza de',
    title: 'Su papel',
    intro:
      '{{name}} le eligió para confirmar su fallecimiento, de modo que «{{palace}}» pase a sus herederos.',
    meaning: {
      draft: '{{name}} aún no ha nombrado heredero. No tiene que hacer nada.',
      active: 'No tiene que hacer nada hasta que llegue el momento.',
      transferred: 'Gracias por su ayuda. No tiene que hacer nada más.',
      cancelled: '{{name}} ha cancelado el plan. No tiene que hacer nada.',
    },
    whenTitle: 'Cuando llegue el momento',
    whenText:
      'Cuando lo confirme, escribiremos a {{name}} y esperaremos {{days}} días, por si fuera un error. Después se traspasará el palacio.',
    declaration: 'Declaro que {{name}} ha fallecido, y que lo sé con certeza.',
    declareFirst: 'Marque primero la declaración.',
    confirm: 'Confirmar el fallecimiento',
    afterwards:
      'Le acompañamos en el sentimiento. No tiene que hacer nada más; le escribiremos. Pida a la familia que no inicie sesión como {{name}}, porque eso detiene el traspaso.',
    notNamedTitle: 'Este plan no le nombra',
    notNamed:
      'Ha iniciado sesión como {{email}}. Si el correo llegó a otra dirección, cierre la sesión en Ajustes y abra de nuevo su enlace. También puede que el plan haya cambiado.',
  },
  stillHere: {
    title: '¿Sigue ahí?',
    text: 'Su persona de confianza nos ha comunicado que usted ha fallecido. Si es un error, díganoslo y «{{palace}}» seguirá siendo suyo.',
    yes: 'Sigo aquí',
    relative: '¿Es usted un familiar que usa su dispositivo? Entonces el traspaso puede seguir.',
    someoneElse: 'Soy otra persona',
    thanks: 'Nos alegra que siga aquí',
    stopped:
      'El traspaso se ha detenido y «{{palace}}» sigue siendo suyo. Avisaremos a su persona de confianza. Puede cambiar su plan en Ajustes.',
    goOn: 'Continuar',
  },
};
