import type { questions as english } from './en';

export const questions: typeof english = {
  childhood: {
    home: [
      '¿Qué recuerda del primer lugar donde vivió?',
      '¿Qué sonido o qué olor le devuelve allí al instante?',
    ],
    care: [
      '¿Quién cuidaba de usted en sus primeros años?',
      '¿Qué decía o hacía siempre esa persona?',
    ],
    outside: ['¿Qué veía al salir por la puerta?', '¿Con quién solía cruzarse por el camino?'],
    food: ['¿Qué comía un día cualquiera?', '¿Cómo era el ambiente a la hora de comer?'],
    play: [
      '¿Qué hacía cuando nadie le mandaba nada?',
      '¿Quién le hacía compañía, si había alguien?',
    ],
    learning: [
      'Hábleme de alguien que le enseñó algo en su infancia.',
      '¿Cuándo ha vuelto a acordarse de aquello?',
    ],
    trouble: ['Cuénteme alguna vez en que se metió en un lío.', '¿Qué pasó después?'],
    day: [
      '¿Qué día de aquellos años recuerda como si fuera ayer?',
      '¿Por qué cree que se le quedó grabado?',
    ],
    hard: ['¿Qué tenía de duro ser joven en aquella época?', '¿Qué le ayudó a salir adelante?'],
    grown: [
      '¿Cuándo sintió que su infancia había terminado?',
      '¿Qué cambió para usted a partir de entonces?',
    ],
  },
  work: {
    dream: ['¿Qué quería ser de mayor?', '¿Qué fue de aquel deseo?'],
    first: ['¿Cuál fue su primer trabajo, con paga o sin ella?', '¿Qué recuerda del primer día?'],
    path: [
      '¿Cómo llegó al trabajo al que dedicó más años?',
      '¿Qué otro camino podría haber tomado?',
    ],
    day: [
      'Cuénteme un día normal de trabajo, desde que se levantaba.',
      '¿Qué momento del día le gustaba más?',
    ],
    skill: ['¿Qué llegó a hacer bien de verdad?', '¿Cómo se lo enseñaría a alguien que empieza?'],
    people: [
      '¿A quién recuerda más de sus años de trabajo?',
      '¿Qué anécdota le gusta contar de esa persona?',
    ],
    wrong: ['Hábleme de un día en que todo salió mal.', '¿Cómo acabó aquello?'],
    money: ['¿Cómo se las arreglaba cuando faltaba el dinero?', '¿De qué tuvo que privarse?'],
    change: [
      '¿Cómo fue cambiando su trabajo con los años?',
      '¿Qué echa de menos de cómo se hacía antes?',
    ],
    proud: ['¿Qué trabajo suyo le da más orgullo?', '¿Qué le exigió?'],
  },
  love: {
    first: [
      '¿Quién le hizo sentir por primera vez que usted importaba?',
      '¿Cómo se lo demostraba?',
    ],
    friend: [
      'Hábleme de una amistad que haya significado mucho para usted.',
      '¿Qué les gustaba hacer cuando se veían?',
    ],
    meeting: [
      'Piense en alguien a quien haya querido. ¿Cómo llegó a su vida?',
      '¿En qué se fijó primero?',
    ],
    young: ['¿Cómo se conocía la gente cuando usted era joven?', '¿Y cómo lo vivió usted?'],
    together: [
      '¿Qué día con un ser querido le gustaría volver a vivir?',
      '¿Qué momento ve con más claridad?',
    ],
    small: ['¿Con qué pequeño gesto demuestra usted su cariño?', '¿De quién lo aprendió?'],
    quarrel: ['Hábleme de un desacuerdo con alguien a quien quería.', '¿Cómo lo ve ahora?'],
    keepsake: ['¿Qué objeto o qué canción le recuerda a alguien?', '¿Qué historia hay detrás?'],
    missing: ['¿A quién echa de menos?', '¿Qué le gustaría contarle hoy?'],
    learned: ['¿Qué sabe hoy del amor que no sabía a los veinte años?', '¿Qué se lo enseñó?'],
  },
  advice: {
    given: ['¿Cuál es el mejor consejo que le han dado?', '¿Cuándo le hizo más falta?'],
    younger: [
      '¿Qué le diría a la persona que era usted a los dieciocho años?',
      '¿Qué pasaba entonces en su vida?',
    ],
    choice: ['¿Qué decisión cambió más su vida?', '¿Qué inclinó la balanza?'],
    mistake: ['¿De qué error aprendió algo?', '¿Qué hizo de otra manera después?'],
    hard: ['¿Qué le ha dado fuerzas en los malos tiempos?', 'Cuénteme alguna vez en que le ayudó.'],
    mind: ['¿Sobre qué ha cambiado de opinión?', '¿Qué le hizo verlo de otro modo?'],
    joy: ['¿Qué convierte un día cualquiera en un buen día?', '¿Cuándo tuvo el último día así?'],
    keep: ['¿Qué costumbre le gustaría que no se perdiera?', '¿Cómo empezó?'],
    remember: ['¿Qué recuerdo le gustaría dejar?', '¿Qué historia lo muestra mejor?'],
    message: [
      '¿Qué le diría a quien escuche esto dentro de cincuenta años?',
      '¿Hay algo que no le haya preguntado y que quiera contar?',
    ],
  },
};
