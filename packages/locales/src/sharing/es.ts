import type { sharing as english } from './en';

export const sharing: typeof english = {
  role: {
    viewer: 'Espectador',
    contributor: 'Colaborador',
    they: {
      viewer: 'Puede mirar y escuchar.',
      contributor:
        'También puede colgar recuerdos y editar los suyos. Ocupan espacio en el palacio de usted.',
    },
    you: {
      viewer: 'Puede mirar y escuchar.',
      contributor: 'Puede mirar, escuchar y colgar sus propios recuerdos.',
    },
  },
  access: {
    title: 'Visitantes',
    of: 'Visitantes de la sala {{room}}',
    private: 'Solo usted',
    intro:
      'Las personas que invite a «{{room}}» verán todo lo que hay colgado allí, con sus historias y nombres. Las demás salas siguen cerradas para ellas.',
    list: 'Quién puede entrar',
    nobody: 'Aún no ha invitado a nadie.',
    inviteSomeone: 'Invitar a alguien',
    mayDo: '¿Qué puede hacer esta persona?',
    email: 'Correo electrónico del visitante',
    send: 'Enviar la invitación',
    showQr: 'Mostrar un código QR',
    qr: 'Código QR',
    state: {
      accepted: 'Ha aceptado',
      pending: 'Invitación válida hasta el {{date}}',
      expired: 'Invitación caducada',
    },
    delivery: {
      mail: 'Hemos enviado la invitación a {{email}}.',
      terminal:
        'Este servidor no envía correos: la invitación solo se ha mostrado en su terminal. Dele usted el enlace a {{email}}.',
      none: 'No se ha enviado otro correo, porque {{email}} acaba de recibir varios. Verá la invitación al iniciar sesión, o puede darle usted el enlace.',
    },
    reach: {
      computer:
        'Este enlace solo se abre en el ordenador donde funciona el palacio, así que nadie puede usarlo desde otro sitio. Pida a quien lo instaló que lo abra a la red de su casa o a internet.',
      home: 'Este enlace solo se abre en la red de su casa.',
    },
    scan: 'Pida que lo escaneen con la cámara del teléfono. Sirve una sola vez, para quien acepte primero.',
    onlyFor: 'Este enlace solo sirve para {{email}}.',
    share: 'Compartir el enlace',
    copy: 'Copiar el enlace',
    copied: 'Enlace copiado',
    notShared: 'Aquí no ha funcionado. Seleccione el enlace de arriba y cópielo.',
    message: 'Te invito a «{{room}}», en nuestro palacio de recuerdos.',
    renew: 'Renovar la invitación',
    revoke: 'Quitar a este visitante',
    withdraw: 'Retirar la invitación',
    revokeQuestion: '¿Quitar a {{name}}?',
    revokeConsequence:
      'La sala se le cierra al instante. Los recuerdos que colgó se quedan en ella.',
    withdrawQuestion: '¿Retirar la invitación?',
    withdrawConsequence: 'Su enlace deja de funcionar al instante.',
    revoked: '{{name}} ya no puede entrar.',
    withdrawn: 'La invitación se ha retirado.',
    cancel: 'Cancelar',
  },
  audience: {
    more: '{{names}} y {{number}} más',
    short: 'Compartida con {{names}}',
    owner: 'Quién puede ver lo que hay en «{{room}}»: {{names}}.',
    visitor: 'Lo que hay en «{{room}}» lo pueden ver {{owner}} y todos los invitados a esa sala.',
  },
  invitation: {
    title: 'Tiene una invitación',
    signIn: 'Inicie sesión para ver su invitación. No necesita un palacio propio.',
    from: '{{name}} le invita a pasear entre sus recuerdos.',
    palace: 'Palacio',
    nameHint: 'Para que {{name}} sepa quién es usted.',
    accept: 'Aceptar',
    decline: 'Rechazar',
    acceptAll: 'Aceptar todas las invitaciones',
    others: 'También tiene invitación para: {{rooms}}.',
    askAgain: 'Pida una nueva invitación',
    expired: '{{name}} le invitó a «{{room}}», en «{{palace}}», pero hace más de {{days}} días.',
    unusable: 'Esta invitación no se puede usar',
    cutShort:
      'Puede que el enlace esté incompleto. Ábralo otra vez desde el mensaje, o pida una nueva invitación.',
    otherAddress: 'Esta invitación es para otra dirección',
    signedInAs:
      'Ha iniciado sesión como {{email}}. Use la dirección a la que se envió la invitación.',
    switch: 'Iniciar sesión con otra dirección',
    waiting: 'Invitaciones',
    rowFrom: 'Invitación de {{name}}',
  },
  visiting: {
    sharedBy: 'Compartido con usted por {{name}}',
    leave: 'Abandonar',
    leaveRoom: 'Abandonar la sala {{room}}',
    leaveQuestion: '¿Abandonar «{{room}}»?',
    leaveConsequence:
      'Necesitará una nueva invitación para volver. Los recuerdos que colgó se quedan en la sala.',
    leaveConfirm: 'Abandonar la sala',
    stay: 'Quedarme',
    left: 'Ha abandonado «{{room}}».',
    createOwn: 'Crear un palacio propio',
    noNeed:
      '¿Solo viene de visita? Entonces no necesita un palacio. Las invitaciones para {{email}} aparecen aquí solas.',
    onlyLooking: 'Aquí puede mirar, pero no colgar nada.',
    roomFull: 'Esta sala está llena. Elija otra, o pida una nueva al propietario del palacio.',
  },
};
