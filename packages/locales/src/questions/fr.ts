import type { questions as english } from './en';

export const questions: typeof english = {
  childhood: {
    home: [
      'Quel souvenir gardez-vous du premier endroit où vous avez vécu ?',
      'Quel bruit ou quelle odeur vous y ramène aussitôt ?',
    ],
    care: [
      'Qui s’occupait de vous dans votre petite enfance ?',
      'Que disait ou que faisait toujours cette personne ?',
    ],
    outside: ['Que voyiez-vous en passant le pas de la porte ?', 'Qui croisiez-vous en chemin ?'],
    food: ['Que mangiez-vous les jours ordinaires ?', 'Comment se passaient les repas ?'],
    play: [
      'Que faisiez-vous quand on vous laissait tranquille ?',
      'Qui vous tenait compagnie, s’il y avait quelqu’un ?',
    ],
    learning: [
      'Parlez-moi de quelqu’un qui vous a appris quelque chose dans votre enfance.',
      'À quel moment y avez-vous repensé depuis ?',
    ],
    trouble: ['Racontez-moi une fois où vous avez eu des ennuis.', 'Que s’est-il passé ensuite ?'],
    day: [
      'Quelle journée de ces années-là revoyez-vous encore nettement ?',
      'Pourquoi celle-là vous est-elle restée, à votre avis ?',
    ],
    hard: [
      'Qu’est-ce qui était dur, quand on était jeune à cette époque ?',
      'Qu’est-ce qui vous a permis de tenir ?',
    ],
    grown: [
      'Quand avez-vous senti que l’enfance était finie ?',
      'Qu’est-ce qui a changé pour vous ensuite ?',
    ],
  },
  work: {
    dream: [
      'Que rêviez-vous de faire plus tard, quand vous étiez jeune ?',
      'Qu’est devenu ce rêve ?',
    ],
    first: [
      'Quel a été votre premier travail, payé ou non ?',
      'Que vous reste-t-il du tout premier jour ?',
    ],
    path: [
      'Comment a commencé le travail qui vous a pris le plus d’années ?',
      'Quel autre chemin auriez-vous pu prendre ?',
    ],
    day: [
      'Racontez-moi une journée de travail ordinaire, depuis le lever.',
      'Quel moment de la journée préfériez-vous ?',
    ],
    skill: [
      'Qu’avez-vous appris à faire vraiment bien ?',
      'Comment le montreriez-vous à quelqu’un qui débute ?',
    ],
    people: [
      'De qui vous souvenez-vous le mieux, dans votre vie de travail ?',
      'Quelle histoire aimez-vous raconter à son sujet ?',
    ],
    wrong: ['Racontez-moi un jour où tout est allé de travers.', 'Comment cela s’est-il terminé ?'],
    money: ['Comment faisiez-vous quand l’argent manquait ?', 'De quoi fallait-il se passer ?'],
    change: [
      'Comment votre travail a-t-il changé au fil des ans ?',
      'Que regrettez-vous de la façon de faire d’autrefois ?',
    ],
    proud: ['Quel travail vous donne le plus de fierté ?', 'Qu’a-t-il exigé de vous ?'],
  },
  love: {
    first: [
      'Qui vous a fait sentir pour la première fois que vous comptiez ?',
      'Comment cette personne le montrait-elle ?',
    ],
    friend: [
      'Parlez-moi d’une amitié qui a beaucoup compté pour vous.',
      'Qu’aimiez-vous faire ensemble ?',
    ],
    meeting: [
      'Pensez à une personne que vous avez aimée. Comment est-elle entrée dans votre vie ?',
      'Qu’avez-vous remarqué en premier ?',
    ],
    young: [
      'Comment faisait-on connaissance, du temps de votre jeunesse ?',
      'Et vous, comment l’avez-vous vécu ?',
    ],
    together: [
      'Quelle journée avec un être cher aimeriez-vous revivre ?',
      'Quel instant revoyez-vous le mieux ?',
    ],
    small: [
      'Par quel petit geste montrez-vous que vous tenez à quelqu’un ?',
      'De qui tenez-vous cela ?',
    ],
    quarrel: [
      'Racontez-moi un désaccord avec une personne qui vous était chère.',
      'Quel regard portez-vous là-dessus aujourd’hui ?',
    ],
    keepsake: [
      'Quel objet ou quelle chanson vous rappelle quelqu’un ?',
      'Quelle en est l’histoire ?',
    ],
    missing: ['Qui vous manque ?', 'Qu’aimeriez-vous lui dire aujourd’hui ?'],
    learned: [
      'Que savez-vous de l’amour que vous ignoriez à vingt ans ?',
      'Qu’est-ce qui vous l’a appris ?',
    ],
  },
  advice: {
    given: [
      'Quel est le meilleur conseil que l’on vous ait donné ?',
      'Quand en avez-vous eu le plus besoin ?',
    ],
    younger: [
      'Que diriez-vous à la personne que vous étiez à dix-huit ans ?',
      'Que se passait-il alors dans votre vie ?',
    ],
    choice: [
      'Quelle décision a le plus changé votre vie ?',
      'Qu’est-ce qui a fait pencher la balance ?',
    ],
    mistake: [
      'Quelle erreur vous a appris quelque chose ?',
      'Qu’avez-vous fait autrement par la suite ?',
    ],
    hard: [
      'Qu’est-ce qui vous a fait tenir dans les moments difficiles ?',
      'Racontez-moi une fois où cela a compté.',
    ],
    mind: [
      'Sur quoi avez-vous changé d’avis ?',
      'Qu’est-ce qui vous a fait voir les choses autrement ?',
    ],
    joy: [
      'Qu’est-ce qui fait d’un jour ordinaire une bonne journée ?',
      'À quand remonte la dernière ?',
    ],
    keep: [
      'Quelle habitude ou quelle coutume aimeriez-vous voir durer ?',
      'Comment a-t-elle commencé ?',
    ],
    remember: ['Quel souvenir aimeriez-vous laisser ?', 'Quelle histoire le montre le mieux ?'],
    message: [
      'Que voudriez-vous dire à la personne qui écoutera ceci dans cinquante ans ?',
      'Y a-t-il une chose que je n’ai pas demandée et que vous aimeriez raconter ?',
    ],
  },
};
