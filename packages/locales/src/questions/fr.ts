import type { questions as english } from './en';

export const questions: typeof english = {
  childhood: {
    home: [
      'Quel souvenir gardez-vous du premier endroit où vous avez vécu\u00a0?',
      'Quel bruit ou quelle odeur vous y ramène aussitôt\u00a0?',
    ],
    care: [
      'Qui s’occupait de vous dans votre petite enfance\u00a0?',
      'Que disait ou que faisait toujours cette personne\u00a0?',
    ],
    outside: [
      'Que voyiez-vous en passant le pas de la porte\u00a0?',
      'Qui croisiez-vous en chemin\u00a0?',
    ],
    food: ['Que mangiez-vous les jours ordinaires\u00a0?', 'Comment se passaient les repas\u00a0?'],
    play: [
      'Que faisiez-vous quand on vous laissait tranquille\u00a0?',
      'Qui vous tenait compagnie, s’il y avait quelqu’un\u00a0?',
    ],
    learning: [
      'Parlez-moi de quelqu’un qui vous a appris quelque chose dans votre enfance.',
      'À quel moment y avez-vous repensé depuis\u00a0?',
    ],
    trouble: [
      'Racontez-moi une fois où vous avez eu des ennuis.',
      'Que s’est-il passé ensuite\u00a0?',
    ],
    day: [
      'Quelle journée de ces années-là revoyez-vous encore nettement\u00a0?',
      'Pourquoi celle-là vous est-elle restée, à votre avis\u00a0?',
    ],
    hard: [
      'Qu’est-ce qui était dur, quand on était jeune à cette époque\u00a0?',
      'Qu’est-ce qui vous a permis de tenir\u00a0?',
    ],
    grown: [
      'Quand avez-vous senti que l’enfance était finie\u00a0?',
      'Qu’est-ce qui a changé pour vous ensuite\u00a0?',
    ],
  },
  work: {
    dream: [
      'Que rêviez-vous de faire plus tard, quand vous étiez jeune\u00a0?',
      'Qu’est devenu ce rêve\u00a0?',
    ],
    first: [
      'Quel a été votre premier travail, payé ou non\u00a0?',
      'Que vous reste-t-il du tout premier jour\u00a0?',
    ],
    path: [
      'Comment a commencé le travail que vous avez fait le plus longtemps\u00a0?',
      'Quel autre chemin auriez-vous pu prendre\u00a0?',
    ],
    day: [
      'Racontez-moi une journée de travail ordinaire, depuis le lever.',
      'Quel moment de la journée préfériez-vous\u00a0?',
    ],
    skill: [
      'Qu’avez-vous appris à faire vraiment bien\u00a0?',
      'Comment le montreriez-vous à quelqu’un qui débute\u00a0?',
    ],
    people: [
      'De qui vous souvenez-vous le mieux, dans votre vie de travail\u00a0?',
      'Quelle histoire aimez-vous raconter à son sujet\u00a0?',
    ],
    wrong: [
      'Racontez-moi un jour où tout est allé de travers.',
      'Comment cela s’est-il terminé\u00a0?',
    ],
    money: [
      'Comment faisiez-vous quand l’argent manquait\u00a0?',
      'De quoi fallait-il se passer\u00a0?',
    ],
    change: [
      'Comment votre travail a-t-il changé au fil des ans\u00a0?',
      'Que regrettez-vous de la façon de faire d’autrefois\u00a0?',
    ],
    proud: ['Quel travail vous donne le plus de fierté\u00a0?', 'Qu’a-t-il exigé de vous\u00a0?'],
  },
  love: {
    first: [
      'Qui vous a fait sentir pour la première fois que vous comptiez\u00a0?',
      'Comment cette personne le montrait-elle\u00a0?',
    ],
    friend: [
      'Parlez-moi d’une amitié qui a beaucoup compté pour vous.',
      'Qu’aimiez-vous faire ensemble\u00a0?',
    ],
    meeting: [
      'Pensez à une personne que vous avez aimée. Comment est-elle entrée dans votre vie\u00a0?',
      'Qu’avez-vous remarqué en premier\u00a0?',
    ],
    young: [
      'Comment faisait-on connaissance, du temps de votre jeunesse\u00a0?',
      'Et vous, comment l’avez-vous vécu\u00a0?',
    ],
    together: [
      'Quelle journée avec un être cher aimeriez-vous revivre\u00a0?',
      'Quel instant revoyez-vous le mieux\u00a0?',
    ],
    small: [
      'Par quel petit geste montrez-vous que vous tenez à quelqu’un\u00a0?',
      'De qui tenez-vous cela\u00a0?',
    ],
    quarrel: [
      'Racontez-moi un désaccord avec une personne qui vous était chère.',
      'Quel regard portez-vous là-dessus aujourd’hui\u00a0?',
    ],
    keepsake: [
      'Quel objet ou quelle chanson vous rappelle quelqu’un\u00a0?',
      'Quelle en est l’histoire\u00a0?',
    ],
    missing: ['Qui vous manque\u00a0?', 'Qu’aimeriez-vous lui dire aujourd’hui\u00a0?'],
    learned: [
      'Que savez-vous de l’amour que vous ignoriez à vingt ans\u00a0?',
      'Qu’est-ce qui vous l’a appris\u00a0?',
    ],
  },
  advice: {
    given: [
      'Quel est le meilleur conseil que l’on vous ait donné\u00a0?',
      'Quand en avez-vous eu le plus besoin\u00a0?',
    ],
    younger: [
      'Que diriez-vous à la personne que vous étiez à dix-huit ans\u00a0?',
      'Que se passait-il alors dans votre vie\u00a0?',
    ],
    choice: [
      'Quelle décision a le plus changé votre vie\u00a0?',
      'Qu’est-ce qui a fait pencher la balance\u00a0?',
    ],
    mistake: [
      'Quelle erreur vous a appris quelque chose\u00a0?',
      'Qu’avez-vous fait autrement par la suite\u00a0?',
    ],
    hard: [
      'Qu’est-ce qui vous a fait tenir dans les moments difficiles\u00a0?',
      'Racontez-moi une fois où cela a compté.',
    ],
    mind: [
      'Sur quoi avez-vous changé d’avis\u00a0?',
      'Qu’est-ce qui vous a fait voir les choses autrement\u00a0?',
    ],
    joy: [
      'Qu’est-ce qui fait d’un jour ordinaire une bonne journée\u00a0?',
      'À quand remonte la dernière\u00a0?',
    ],
    keep: [
      'Quelle habitude ou quelle coutume aimeriez-vous voir durer\u00a0?',
      'Comment a-t-elle commencé\u00a0?',
    ],
    remember: [
      'Quel souvenir aimeriez-vous laisser\u00a0?',
      'Quelle histoire le montre le mieux\u00a0?',
    ],
    message: [
      'Que voudriez-vous dire à la personne qui écoutera ceci dans cinquante ans\u00a0?',
      'Y a-t-il une chose que je n’ai pas demandée et que vous aimeriez raconter\u00a0?',
    ],
  },
};
