import type { problems as english } from './en';

export const problems: typeof english = {
  field: {
    required: 'Rellene este campo.',
    too_long: 'Es demasiado largo. Caben {{max}} caracteres.',
    bad_email: 'Escriba una dirección completa, como ana@example.com.',
    own_address: 'Esa es su propia dirección. Nombre a otra persona.',
    named_twice: 'Esta dirección ya está en la lista.',
    not_the_same: 'No es exactamente igual. Escríbalo tal como aparece aquí.',
    bad_code: 'El código tiene seis cifras.',
    bad_address: 'Escriba la dirección del servidor, como palacio.example.com.',
    bad_date:
      'No reconocemos esa fecha. Escriba, por ejemplo, 1962, julio de 1962 o 14 de julio de 1962.',
    bad_year: 'Escriba el año con cuatro cifras, como 1938. No puede ser un año futuro.',
    years_reversed: 'Es anterior al año de nacimiento.',
    unclear_order:
      'Cualquiera de los números puede ser el mes. Escríbalo con letras, como 3 de abril de 1962.',
    unclear_century: 'Escriba el año con cuatro cifras, como 1962.',
  },
  problem: {
    network: 'No se puede conectar con el palacio. Compruebe la conexión e inténtelo de nuevo.',
    invalid_input: 'Hay algo que no está bien. Revise lo que ha escrito.',
    sign_in_invalid: 'Este código o enlace no es correcto o ya se ha usado. Revíselo o pida otro.',
    sign_in_expired: 'Este código o enlace ha caducado. Pida otro.',
    passkey_unknown:
      'Esta llave de acceso ya no abre ninguna cuenta aquí. Inicie sesión con su correo electrónico.',
    passkey_failed:
      'La llave de acceso no ha funcionado. Inténtelo de nuevo. Siempre puede iniciar sesión por correo.',
    passkey_exists: 'Este dispositivo ya tiene una llave de acceso para su cuenta.',
    too_many_passkeys: 'Una cuenta puede tener 20 llaves de acceso. Quite una primero.',
    signed_out: 'Su sesión ha terminado. Vuelva a iniciar sesión.',
    no_access: 'Esto ya no existe o no se ha compartido con usted.',
    not_allowed: 'Aquí no puede hacer eso. Pregunte al propietario del palacio.',
    not_found: 'No se ha encontrado. Puede que se haya eliminado.',
    room_full:
      'Esta sala está llena: sus {{slots}} sitios están ocupados. Añada una sala o elija otra.',
    not_empty: 'Aquí hay recuerdos colgados. Podrá eliminarla cuando esté vacía.',
    bin_full:
      'No cabe más en «Eliminados hace poco». Antes hay que borrar para siempre los recuerdos más antiguos, y eso solo puede hacerlo el propietario del palacio.',
    last_wing: 'Un palacio necesita al menos un ala, así que esta no se puede eliminar.',
    version_conflict: 'Este recuerdo cambió mientras usted escribía. Su texto sigue aquí.',
    upload_incomplete: 'El archivo no ha llegado entero. Inténtelo de nuevo.',
    quota_exceeded:
      'No queda espacio para este archivo. Elimine un recuerdo o pida el plan Keeper a quien gestiona el servidor.',
    file_too_large:
      'Este archivo es demasiado grande. Una foto puede ocupar hasta 25 MB, y un vídeo o una nota de voz hasta 500 MB.',
    file_empty: 'Este archivo está vacío. Elija otro.',
    file_unsupported:
      'Este tipo de archivo no se puede usar aquí. Elija una foto, un vídeo o una grabación de sonido para una nota de voz.',
    file_damaged: 'Este archivo está dañado o incompleto. Pruebe con otra copia.',
    file_too_long: 'Es demasiado largo. Un vídeo puede durar 5 minutos, y una nota de voz 10.',
    too_many_pixels: 'Esta foto tiene demasiados píxeles. Elija una copia más pequeña.',
    years_reversed: 'El año de fallecimiento es anterior al de nacimiento.',
    keeper_only: 'Esto forma parte del plan Keeper.',
    too_many_interviews: 'En este palacio no caben más entrevistas.',
    too_many_people: 'Son demasiadas personas. Caben 100 en un recuerdo y 2000 en un palacio.',
    relation_self: 'Nadie puede ser pariente ni amigo de sí mismo.',
    relation_cycle:
      'Alguien sería su propio antepasado. Compruebe quién es el padre o la madre y quién el hijo o la hija.',
    relation_conflict: 'Ya tienen un parentesco que lo impide. Quite antes ese vínculo.',
    portrait_not_photo: 'Un retrato tiene que ser una foto. Elija otro archivo.',
    invite_self: 'Es usted. El palacio es suyo y ya puede entrar en todas las salas.',
    legacy_self: 'Esa es su propia dirección. Nombre a otra persona.',
    legacy_not_active: 'Este plan de legado no está activo, así que no hay nada que confirmar.',
    too_many_namings: 'Hoy ya ha nombrado a muchas personas. Inténtelo de nuevo mañana.',
    invite_corridor:
      'Una galería no tiene visitantes propios. Invite a la persona a una sala y podrá recorrer también su galería.',
    invite_other_address:
      'Esta invitación es para otra dirección de correo. Inicie sesión con la dirección a la que se envió.',
    invite_expired: 'Esta invitación ha caducado. Pida una nueva invitación.',
    invite_closed: 'Esta invitación ya se ha usado o se ha retirado. Pida una nueva invitación.',
    too_many_invites: 'Hoy ha enviado muchas invitaciones. Vuelva a intentarlo mañana.',
    rate_limited: 'Han sido muchos intentos. Espere unos minutos y vuelva a probar.',
    internal: 'Algo ha fallado por nuestra parte. Inténtelo de nuevo.',
    mail_failed: 'No se ha podido enviar el correo. Inténtelo dentro de un momento.',
    busy: 'El palacio está ocupado. Inténtelo dentro de un momento.',
  },
};
