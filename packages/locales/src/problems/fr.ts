import type { problems as english } from './en';

export const problems: typeof english = {
  field: {
    required: 'Veuillez remplir ce champ.',
    too_long: 'C’est trop long\u00a0: {{max}} caractères au plus.',
    bad_email: 'Saisissez une adresse complète, comme anna@example.com.',
    own_address: 'C’est votre propre adresse. Désignez quelqu’un d’autre.',
    named_twice: 'Cette adresse figure déjà dans la liste.',
    not_the_same: 'Ce n’est pas tout à fait pareil. Saisissez-le tel qu’il est écrit ici.',
    bad_code: 'Le code comporte six chiffres.',
    bad_address: 'Saisissez l’adresse du serveur, comme palais.example.com.',
    bad_date:
      'Nous ne comprenons pas cette date. Écrivez par exemple 1962, juillet 1962 ou 14 juillet 1962.',
    bad_year:
      'Écrivez l’année en quatre chiffres, comme 1938. Elle ne peut pas être dans le futur.',
    years_reversed: 'C’est avant l’année de naissance.',
    unclear_order:
      'Chacun des deux nombres peut être le mois. Écrivez le mois en lettres, comme 3 avril 1962.',
    unclear_century: 'Écrivez l’année en quatre chiffres, comme 1962.',
  },
  problem: {
    network: 'Le palais est injoignable. Vérifiez votre connexion et réessayez.',
    invalid_input: 'Quelque chose ne va pas. Vérifiez ce que vous avez écrit.',
    sign_in_invalid:
      'Ce code ou ce lien est erroné, ou a déjà servi. Vérifiez-le ou demandez-en un nouveau.',
    sign_in_expired: 'Ce code ou ce lien a expiré. Demandez-en un nouveau.',
    passkey_unknown:
      'Cette clé d’accès n’ouvre plus de compte ici. Connectez-vous avec votre adresse e-mail.',
    passkey_failed:
      'La clé d’accès n’a pas fonctionné. Réessayez. Vous pouvez toujours vous connecter par e-mail.',
    passkey_exists: 'Cet appareil a déjà une clé d’accès pour votre compte.',
    too_many_passkeys: 'Un compte peut avoir 20 clés d’accès. Retirez-en d’abord une.',
    signed_out: 'Votre session est terminée. Reconnectez-vous.',
    no_access: 'Cela n’existe plus, ou n’a pas été partagé avec vous.',
    not_allowed: 'Vous ne pouvez pas faire cela ici. Adressez-vous au propriétaire du palais.',
    not_found: 'C’est introuvable. Cela a peut-être été supprimé.',
    room_full:
      'Cette salle est pleine\u00a0: ses {{slots}} places sont prises. Ajoutez une salle ou choisissez-en une autre.',
    not_empty: 'Des souvenirs y sont accrochés. Il faut la vider avant de la supprimer.',
    bin_full:
      'Il n’y a plus de place dans «\u00a0Supprimés récemment\u00a0». Il faut d’abord effacer pour de bon les souvenirs les plus anciens, ce que seul le propriétaire du palais peut faire.',
    last_wing:
      'Il faut au moins une aile dans un palais\u00a0: celle-ci ne peut pas être supprimée.',
    version_conflict:
      'Ce souvenir a été modifié pendant que vous écriviez. Votre texte est toujours là.',
    upload_incomplete: 'Le fichier n’est pas arrivé en entier. Réessayez.',
    quota_exceeded:
      'Il ne reste pas assez d’espace pour ce fichier. Supprimez un souvenir, ou demandez la formule Keeper à la personne qui gère le serveur.',
    file_too_large:
      'Ce fichier est trop lourd. Une photo peut faire jusqu’à 25\u00a0Mo, une vidéo ou une note vocale jusqu’à 500\u00a0Mo.',
    file_empty: 'Ce fichier est vide. Choisissez-en un autre.',
    file_unsupported:
      'Ce type de fichier ne convient pas ici. Choisissez une photo, une vidéo ou un enregistrement sonore pour une note vocale.',
    file_damaged: 'Ce fichier est abîmé ou incomplet. Essayez une autre copie.',
    file_too_long: 'C’est trop long. Une vidéo peut durer 5 minutes, et une note vocale 10.',
    too_many_pixels: 'Cette photo a trop de pixels. Choisissez une copie plus petite.',
    years_reversed: 'L’année de décès précède l’année de naissance.',
    keeper_only: 'Cela fait partie de la formule Keeper.',
    too_many_interviews: 'Ce palais ne peut pas contenir plus d’entretiens.',
    too_many_people:
      'Cela fait trop de personnes\u00a0: 100 au plus par souvenir, et 2\u00a0000 par palais.',
    relation_self: 'Personne ne peut être son propre parent ou ami.',
    relation_cycle:
      'Quelqu’un deviendrait son propre ancêtre. Vérifiez qui est le parent et qui est l’enfant.',
    relation_conflict:
      'Ces personnes ont déjà un lien de parenté qui l’empêche. Retirez d’abord ce lien.',
    portrait_not_photo: 'Un portrait doit être une photo. Choisissez un autre fichier.',
    invite_self: 'C’est vous. Le palais est le vôtre, vous pouvez déjà entrer partout.',
    legacy_self: 'C’est votre propre adresse. Désignez quelqu’un d’autre.',
    legacy_not_active: 'Ce plan de transmission n’est pas actif, il n’y a donc rien à confirmer.',
    too_many_namings: 'Vous avez désigné beaucoup de personnes aujourd’hui. Réessayez demain.',
    invite_corridor:
      'Une galerie n’a pas ses propres visiteurs. Invitez la personne dans une salle, et la galerie lui sera ouverte aussi.',
    invite_other_address:
      'Cette invitation est destinée à une autre adresse e-mail. Connectez-vous avec l’adresse qui l’a reçue.',
    invite_expired: 'Cette invitation a expiré. Demandez une nouvelle invitation.',
    invite_closed:
      'Cette invitation a déjà servi ou a été retirée. Demandez une nouvelle invitation.',
    too_many_invites: 'Vous avez envoyé beaucoup d’invitations aujourd’hui. Réessayez demain.',
    rate_limited: 'Cela fait beaucoup d’essais. Patientez quelques minutes, puis réessayez.',
    internal: 'Un problème est survenu de notre côté. Réessayez.',
    mail_failed: 'L’e-mail n’a pas pu être envoyé. Réessayez dans un instant.',
    busy: 'Le palais est très sollicité. Réessayez dans un instant.',
  },
};
