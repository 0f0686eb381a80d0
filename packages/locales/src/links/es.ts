import type { links as english } from './en';

export const links: typeof english = {
  links: {
    otherTitle: 'Este enlace lleva al siguiente servidor',
    onlyIfKnown:
      'Úselo solo si es el servidor de su familia. Recibirá su dirección de correo y todo lo que usted añada.',
    signOutFirst:
      'Ha iniciado sesión en otro servidor. Para seguir este enlace, cierre la sesión en Ajustes y ábralo de nuevo.',
    useServer: 'Usar este servidor',
    ignore: 'Ignorar el enlace',
    ownServer: 'Mi familia tiene su propio servidor',
    openInApp: 'Abrir en la aplicación',
    certificateText:
      'Para un servidor en casa, este dispositivo debe estar en la misma wifi y confiar en su certificado. Pida ayuda para instalarlo a quien lo configuró.',
    certificate: 'Obtener el certificado',
  },
};
