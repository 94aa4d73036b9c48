import {proposeTimer} from './readDuration';

describe('proposeTimer', () => {
  it.each([
    ['Mijoter 25 à 30 min', 25],
    ['Cuire entre 20 et 25 minutes', 20],
    ['Cuire 10mn', 10],
    ['Cuire 1 h 30', 90],
    ['Cuire 1H05', 65],
    ['Cuire 1 h à 1 h 30', 60],
    ['Cuire 1,5 h', 90],
    ['Cuire une heure et demie', 90],
    ['Attendre une demi-heure', 30],
    ["Attendre un quart d'heure", 15],
    ['Attendre un bon quart d’heure', 15],
    ['Attendre trois quarts d’heure', 45],
    ['Cuire vingt-cinq minutes', 25],
    ['Cuire une dizaine de minutes', 10],
    ['Enfourner à 180 °C 40 min', 40],
    ['Remuer toutes les 5 minutes pendant 20 minutes', 20],
    ['Tremper 12 h, puis cuire 45 min', 45],
    ['Tremper 10 heures', 600],
    ['Rest for half an hour', 30],
    ['Bake 1 hour and 15 minutes', 75],
    ['Simmer an hour and a half', 90],
    ['Fry the other onion for 3 mins, add the blend and cook 20 mins', 20],
    ['Cuire 20 min à la cocotte, ou 1 h à la marmite', 20],
    ['Cook 5 more minutes', 5],
    ['Cuire quatre-vingt-dix minutes', 90],
    ['Cuire cent vingt minutes', 120],
    ['Cuire dix-quinze minutes', 10],
    ['Cuire une heure trente', 90],
    ['Cuire une heure et cinq minutes', 65],
    ['Cuire une heure à feu doux', 60],
    ['Tremper une heure deux fois', 60],
    ['Bake one hour and twenty minutes', 80],
    ['Cuire 1h1/2', 90],
    ['Cuire 2 h 3/4', 165],
  ])('proposes for %p a timer of %p minutes', (text, minutes) => {
    expect(proposeTimer(text)).toBe(minutes);
  });

  it.each([
    'Ajouter 2 huîtres et 3 mini poivrons',
    'Cuire quelques minutes',
    'Mixer 30 secondes',
    'Tremper 10 h 30',
    'Cuire 0 min',
    'Secouer toutes les 5 ou 10 minutes',
  ])('proposes none for %p', (text) => {
    expect(proposeTimer(text)).toBeNull();
  });
});
