import type { LegacyMailText } from './letters';

export const es: LegacyMailText = {
  view: 'Ver qué se le pide',
  open: 'Abrir el palacio',
  object: 'Sigo aquí',
  letters({ name, owner, palace, verifier, firstHeir, date, days }) {
    const howToStop = [
      `Si está leyendo esto, pulse el botón e inicie sesión antes del ${date}. Así se detiene el traspaso y el palacio sigue siendo suyo.`,
      'Si usted es un familiar y está leyendo este correo, no inicie sesión con esta dirección, porque eso también detiene el traspaso.',
    ];
    return {
      verifier: [
        `${name} le ha nombrado su persona de confianza`,
        `${owner} guarda fotos e historias en «${palace}», en Family Memory Palace, y confía en usted para que un día nos confirme su fallecimiento. El palacio pasará entonces a las personas que ha elegido.`,
        'Ahora no tiene que hacer nada, y esto no le da acceso al palacio. Guarde este correo. Cuando llegue el momento, inicie sesión con esta dirección.',
      ],
      heir: [
        `${name} quiere dejarle «${palace}»`,
        `${owner} guarda fotos e historias en «${palace}», en Family Memory Palace, y le cuenta entre sus herederos.`,
        'Ahora no tiene que hacer nada, y esto todavía no le da acceso. Escribiremos a esta dirección cuando llegue el momento.',
      ],
      warning: [
        `¿Sigue ahí? Sobre «${palace}»`,
        `${verifier} nos ha comunicado que usted ha fallecido. Lo sentimos si se trata de un error. Si no sabemos de usted en ${days} días, «${palace}» pasará a ${firstHeir}.`,
        ...howToStop,
      ],
      reminder: [
        `Recordatorio: «${palace}» se traspasará el ${date}`,
        `${verifier} nos ha comunicado que usted ha fallecido, y desde entonces no sabemos de usted. «${palace}» pasará a ${firstHeir}.`,
        ...howToStop,
      ],
      stopped: [
        `El traspaso de «${palace}» se ha detenido`,
        `El traspaso se ha detenido desde la cuenta de ${owner}, así que «${palace}» no cambia de manos.`,
        `Si fue otra persona y el plan aún le nombra, puede confirmar de nuevo. Los ${days} días volverán a empezar.`,
      ],
      inherited: [
        `«${palace}» ahora es suyo`,
        `Le acompañamos en el sentimiento. ${owner} quería que usted cuidara de «${palace}», con todas sus fotos e historias, en Family Memory Palace.`,
        'Inicie sesión con esta dirección cuando quiera. No hay prisa: el palacio le espera.',
      ],
      shared: [
        `Tiene abiertas todas las salas de «${palace}»`,
        `Le acompañamos en el sentimiento. ${owner} quería que usted pudiera recorrer todas las salas de «${palace}», en Family Memory Palace, y colgar sus propios recuerdos. Ahora lo cuida ${firstHeir}.`,
        'Inicie sesión con esta dirección cuando quiera.',
      ],
      completed: [
        `«${palace}» se ha traspasado`,
        `«${palace}» ha pasado a las personas que eligió ${owner}. Gracias por su ayuda. No tiene que hacer nada más.`,
      ],
      passed: [
        `«${palace}» se ha traspasado`,
        `Como indicaba su plan de legado, «${palace}» pertenece ahora a ${firstHeir}. No se ha perdido nada.`,
        'Si se trata de un error, escriba a esa persona. Puede invitarle a las salas y exportar todo lo que contienen.',
      ],
    };
  },
};
