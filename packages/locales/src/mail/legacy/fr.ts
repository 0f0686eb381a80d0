import type { LegacyMailText } from './letters';

export const fr: LegacyMailText = {
  view: 'Voir ce qui vous est demandé',
  open: 'Ouvrir le palais',
  object: 'Je suis toujours là',
  letters({ name, owner, palace, verifier, firstHeir, date, days }) {
    const howToStop = [
      `Si vous lisez ceci, appuyez sur le bouton et connectez-vous avant le ${date}. La transmission s’arrêtera et le palais restera le vôtre.`,
      'Si vous êtes un proche et lisez cette boîte, ne vous connectez pas avec cette adresse : cela arrêterait aussi la transmission.',
    ];
    return {
      verifier: [
        `${name} fait de vous sa personne de confiance`,
        `${owner} conserve des photos et des récits dans « ${palace} », sur Family Memory Palace, et compte sur vous pour nous confirmer un jour son décès. Le palais ira alors aux personnes de son choix.`,
        'Vous n’avez rien à faire pour l’instant, et cela ne vous donne pas accès au palais. Gardez ce message. Le moment venu, connectez-vous avec cette adresse e-mail.',
      ],
      heir: [
        `${name} souhaite vous transmettre « ${palace} »`,
        `${owner} conserve des photos et des récits dans « ${palace} », sur Family Memory Palace, et vous compte parmi ses héritiers.`,
        'Vous n’avez rien à faire pour l’instant, et cela ne vous donne pas encore accès au palais. Nous écrirons à cette adresse le moment venu.',
      ],
      warning: [
        `Êtes-vous toujours là ? Au sujet de « ${palace} »`,
        `${verifier} nous a annoncé votre décès. Nous sommes désolés s’il s’agit d’une erreur. Sans nouvelles de vous sous ${days} jours, « ${palace} » sera transmis à ${firstHeir}.`,
        ...howToStop,
      ],
      reminder: [
        `Rappel : « ${palace} » sera transmis le ${date}`,
        `${verifier} nous a annoncé votre décès, et nous sommes sans nouvelles de vous depuis. « ${palace} » sera transmis à ${firstHeir}.`,
        ...howToStop,
      ],
      stopped: [
        `La transmission de « ${palace} » est arrêtée`,
        `La transmission a été arrêtée depuis le compte de ${owner}. « ${palace} » ne change donc pas de mains.`,
        `Si c’était quelqu’un d’autre et que le plan vous désigne toujours, vous pouvez confirmer à nouveau. Les ${days} jours recommenceront alors.`,
      ],
      inherited: [
        `« ${palace} » est désormais à vous`,
        `Toutes nos condoléances. ${owner} souhaitait vous confier « ${palace} », avec toutes ses photos et ses récits, sur Family Memory Palace.`,
        'Connectez-vous avec cette adresse e-mail quand vous le souhaiterez. Rien ne presse : le palais vous attend.',
      ],
      shared: [
        `Toutes les salles de « ${palace} » vous sont ouvertes`,
        `Toutes nos condoléances. ${owner} souhaitait que vous puissiez parcourir tout « ${palace} », sur Family Memory Palace, et y ajouter vos souvenirs. ${firstHeir} en prend soin désormais.`,
        'Connectez-vous avec cette adresse e-mail quand vous le souhaiterez.',
      ],
      completed: [
        `« ${palace} » a été transmis`,
        `« ${palace} » a été transmis aux personnes choisies par ${owner}. Merci de votre aide. Vous n’avez plus rien à faire.`,
      ],
      passed: [
        `« ${palace} » a été transmis`,
        `Comme le prévoyait votre plan de transmission, « ${palace} » appartient désormais à ${firstHeir}. Rien n’a été perdu.`,
        'S’il s’agit d’une erreur, écrivez à cette personne. Elle peut vous inviter dans le palais et exporter tout ce qu’il contient.',
      ],
    };
  },
};
