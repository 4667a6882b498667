/** Quantities. A question with one of these, and no symptom, asks for a figure. */
export const MEASURES = `
capacity, hold, volume, quantity, amount, litre, liter, quart, qt, gallon, gal | capacidad, cantidad, litros | capacità, quantità, litri | capacité, contenance, quantité, litres | Füllmenge, Kapazität, Menge, Inhalt, Liter | capacidade, quantidade, litros
torque, tightening torque, tight, nm, ft lb, lb ft, lbf | par de apriete, par, torque | coppia, coppia di serraggio | couple, couple de serrage | Drehmoment, Anzugsmoment, Anziehdrehmoment | binário, binário de aperto, torque
clearance, gap, lash, play, backlash | holgura, juego, separación | gioco, distanza | jeu, écartement | Spiel, Abstand, Spalt | folga
voltage, volt, vdc, vac | tensión, voltaje, voltios | tensione, voltaggio, volt | tension, voltage, volts | Spannung, Volt | tensão, voltagem, volts
current, amp, ampere, amperage, draw | corriente, amperios, amperaje, intensidad | corrente, ampere, amperaggio, assorbimento | courant, ampères, intensité | Strom, Ampere, Stromstärke | corrente, amperes, amperagem
consumption, draw, consume, usage, burn | consumo, consume, gasta | consumo, consuma, assorbimento | consommation, consomme | Verbrauch, Aufnahme, verbraucht | consumo, consome
power, watt, wattage, kw, hp, horsepower | potencia, vatios, caballos | potenza, watt, cavalli | puissance, watts, chevaux | Leistung, Watt | potência, watts, cavalos
frequency, hz, hertz, mhz, khz, ghz | frecuencia | frequenza | fréquence | Frequenz | frequência
resistance, ohm, impedance | resistencia, ohmios | resistenza | résistance | Widerstand | resistência
pressure, psi, kpa, mpa | presión | pressione | pression | Druck | pressão
temperature, temp, degrees, hot | temperatura, grados | temperatura, gradi | température, degrés | Temperatur, Grad | temperatura, graus
speed, rpm, revs, revolutions, fast | velocidad, revoluciones, régimen, rpm | velocità, giri, regime | vitesse, régime, tours, tr/min | Drehzahl, Geschwindigkeit, Umdrehungen | velocidade, rotações, rpm
flow rate, flow, gpm, lpm, gph, throughput | caudal, flujo | portata, flusso | débit | Durchfluss, Fördermenge, Förderleistung | caudal, fluxo, vazão
weight, weigh, heavy, mass, kg | peso, pesa | peso, pesa | poids, pèse, masse | Gewicht, wiegt, schwer | peso, pesa
size, dimension, big, large, measurement | tamaño, dimensiones, medida | dimensioni, misura, grandezza | taille, dimensions, encombrement | Größe, Abmessungen, Maße | tamanho, dimensões, medida
cross section, gauge, awg, thick, thickness, mm2, wire size, cable size | sección, calibre, grosor | sezione, spessore | section, épaisseur | Querschnitt, Dicke | secção, espessura
diameter, bore | diámetro | diametro, alesaggio | diamètre, alésage | Durchmesser, Bohrung | diâmetro
length, long | longitud, largo | lunghezza, lungo | longueur, long | Länge, lang | comprimento
distance, far, range, away, spacing | distancia, alcance | distanza, portata | distance, portée | Abstand, Entfernung, Reichweite | distância, alcance
height, tall | altura | altezza | hauteur | Höhe | altura
duration, time, long, minutes, seconds | duración, tiempo, minutos, segundos | durata, tempo, minuti, secondi | durée, temps, minutes, secondes | Dauer, Zeit, Minuten, Sekunden | duração, tempo, minutos, segundos
rating, rated, nominal, size | nominal, calibre | nominale | nominal, calibre | Nennwert, Nenn | nominal, calibre
maximum, max, limit, highest, upper | máximo, límite | massimo, limite | maximum, maximal, limite | maximal, Höchst, Grenze | máximo, limite
minimum, min, least, lowest | mínimo | minimo | minimum, minimal | minimal, Mindest | mínimo
viscosity, grade, sae | viscosidad, grado | viscosità, gradazione | viscosité, grade | Viskosität | viscosidade
ratio, mix, mixture, concentration | proporción, mezcla, relación | rapporto, miscela | rapport, mélange, dosage | Verhältnis, Mischung, Gemisch | proporção, mistura, relação
waterproof, watertight, ip rating, ingress protection, protection degree, protection category, submersible, water resistant | estanco, impermeable, grado de protección | impermeabile, stagno, grado di protezione | étanche, indice de protection | wasserdicht, Schutzart, Schutzklasse | estanque, impermeável, grau de proteção
efficiency | rendimiento, eficiencia | rendimento, efficienza | rendement, efficacité | Wirkungsgrad | rendimento, eficiência
salinity, tds, ppm, salty | salinidad | salinità | salinité | Salzgehalt | salinidade
`;
