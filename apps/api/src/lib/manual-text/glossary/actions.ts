/** What is done to equipment, and the plain words that questions are made of. */
export const ACTIONS = `
replace, change, renew, swap, exchange | cambiar, sustituir, reemplazar, cambio, sustitución | sostituire, cambiare, sostituzione, cambio | remplacer, changer, renouveler | wechseln, ersetzen, austauschen, erneuern, tauschen | substituir, trocar, mudar, substituição
check, inspect, verify, examine, test | comprobar, revisar, verificar, inspeccionar, compruebe, inspección | controllare, verificare, ispezionare | vérifier, contrôler, inspecter, vérification, visiter | prüfen, kontrollieren, überprüfen, Inspektion | verificar, inspecionar, verifique, controlar
clean, wash, wipe, scrub, cleaner | limpiar, lavar, limpieza | pulire, lavare, pulizia | nettoyer, laver, nettoyage | reinigen, säubern, waschen | limpar, lavar, limpeza
lubricate, grease, lube, lubricant | lubricar, engrasar, grasa | lubrificare, ingrassare, grasso | graisser, lubrifier, graisse | schmieren, fetten, Fett | lubrificar, massa lubrificante
tighten, retighten, tension, fasten | apretar, tensar, apriete | serrare, stringere, tendere | serrer, resserrer, tendre | anziehen, nachziehen, festziehen, spannen | apertar, reapertar, esticar
adjust, set, setting, configure, configuration, setup, set up, tune, program | ajustar, regular, configurar, reglaje | regolare, impostare, configurare | régler, ajuster, configurer, paramètre | einstellen, konfigurieren, justieren | ajustar, regular, configurar, afinar
drain, empty, pump out, evacuate | vaciar, drenar, desagüe | scaricare, svuotare, drenare | vidanger, vider, évacuer | ablassen, entleeren, abpumpen | drenar, esvaziar, escoar
flush, rinse | enjuagar, aclarar, descarga | risciacquare, sciacquare, flussare | rincer, chasse | spülen, durchspülen | enxaguar, descarga
bleed, prime, purge, vent air, air out, deaerate | purgar, cebar, sangrar | spurgare, adescare, disaerare | purger, amorcer | entlüften, ansaugen | purgar, sangrar, ferrar
fill, refill, top up, top off, add, replenish | llenar, rellenar, añadir | riempire, rabboccare, aggiungere | remplir, appoint, plein, ajouter | füllen, nachfüllen, auffüllen, einfüllen | encher, atestar, adicionar
reset, restart, reboot, clear, restore | reiniciar, restablecer, rearmar, borrar | ripristinare, resettare, riavviare, azzerare | réinitialiser, réarmer, redémarrer, effacer | zurücksetzen, Neustart, Reset, löschen | repor, reiniciar, rearmar
default, factory setting, factory, preset | de fábrica, predeterminado | di fabbrica, predefinito | usine, par défaut | Werkseinstellung, ab Werk, Standard | de fábrica, predefinido
calibrate, align, commission, offset | calibrar, alinear | calibrare, tarare, allineare | calibrer, étalonner, aligner | kalibrieren, ausrichten, abgleichen | calibrar, alinhar
install, installation, mount, fit | instalar, montar, montaje | installare, montare, montaggio | installer, monter, poser | einbauen, montieren, installieren, Einbau, Montage | instalar, montar, montagem
remove, disassemble, dismantle, take off, take out, take apart, pull out, detach | quitar, desmontar, retirar, extraer | rimuovere, smontare, togliere | déposer, démonter, retirer, enlever | ausbauen, entfernen, demontieren, abnehmen | remover, desmontar, retirar
connect, hook up, wire up, plug in | conectar, conexión | collegare, connessione | brancher, raccorder, connecter, connexion | anschließen, Anschluss, verbinden | ligar, conectar, ligação
disconnect, isolate, unplug | desconectar, aislar | scollegare, isolare | débrancher, déconnecter, isoler | trennen, abklemmen | desligar, isolar
start, start up, fire up, turn on, switch on, power up, power on | arrancar, encender, puesta en marcha, arranque | avviare, accendere, avvio | démarrer, allumer, mise en marche, mise en route, lancer | starten, anlassen, einschalten | arrancar, ligar, arranque
stop, turn off, switch off, shut off, power off, disable | parar, detener, apagar | arrestare, fermare, spegnere | arrêter, stopper, éteindre | stoppen, abstellen, ausschalten | parar, desligar
crank, turn over | gira | gira | tourne, virer | dreht, durchdrehen | roda
run, operate, work, function | funcionar, marcha | funzionare | fonctionner, marcher, tourner | laufen, läuft, Betrieb, funktionieren | funcionar, trabalhar
rotate, turn, spin, revolve | girar, rotación | girare, ruotare, rotazione | tourner, rotation | drehen, Drehung | rodar, girar, rotação
winterize, winterise, winterization, winter, lay up, layup, laid up, storage, store, decommission, off season, mothball, pickle, preserve | invernaje, invernar, invierno, almacenamiento, hibernación | rimessaggio, invernaggio, inverno, stoccaggio | hivernage, hiverner, hiver, stockage, remisage, arrêt prolongé | einwintern, Winter, Winterlager, Lagerung, Stilllegung, konservieren | invernagem, inverno, armazenamento, hibernação
break in, running in, run in period | rodaje | rodaggio | rodage | Einlaufen, Einfahren | rodagem
update, upgrade, firmware, software | actualizar, software | aggiornare, software | mise à jour, logiciel | aktualisieren, Update, Software | atualizar, software
repair, fix, mend, overhaul, rebuild | reparar, arreglar | riparare, aggiustare | réparer, dépanner | reparieren, instandsetzen, beheben | reparar, consertar
charge, recharge | cargar, carga, recargar | caricare, carica, ricaricare | charger, recharger | laden, aufladen, Ladung | carregar, carga
defrost, thaw | descongelar | sbrinare | dégivrer | abtauen | descongelar
transmit, transmission, tx, broadcast, send | transmitir, emitir | trasmettere | émettre, émission, transmettre | senden | transmitir, emitir
receive, reception, rx, hear | recibir, recepción | ricevere, ricezione | recevoir, réception | empfangen, Empfang | receber, receção
scan, watch | explorar, escanear | scansione | balayage, veille | Suchlauf | varrimento
lock, unlock | bloquear, bloqueo | bloccare, blocco | verrouiller | sperren, verriegeln | bloquear
paint, antifouling, antifoul, coating | pintar, pintura, patente, antiincrustante | verniciare, antivegetativa | peindre, peinture, antifouling | streichen, Anstrich, Antifouling | pintar, tinta, antivegetativa
recommended, advised, suitable, approved, specified, required | recomendado, adecuado | consigliato, raccomandato | recommandé, préconisé, conseillé | empfohlen, geeignet | recomendado, adequado
type, kind, sort | tipo, clase | tipo | type, sorte | Typ, Art, Sorte | tipo
location, located, position, place | ubicación, posición | posizione | emplacement, position | Position, Ort, Lage | localização, posição
low, drop, fall | bajo, baja, cae | basso, cala | bas, basse, faible, chute | niedrig, gering, fällt | baixo, cai
high, excessive, rise | alto, elevado, excesivo | alto, elevato, eccessivo | haut, élevé, excessif | hoch, hohe | alto, elevado, excessivo
slow, slowly | lento, despacio | lento | lent | langsam | lento, devagar
cold, cool, chill | frío, enfriar | freddo, raffreddare | froid, refroidir | kalt, kühlen | frio, arrefecer
level | nivel | livello | niveau | Stand, Füllstand, Pegel | nível
hour, hr | hora | ora, ore | heure | Stunde | hora
year, annual, yearly, season | año, anual | anno, annuale | an, ans, année, annuel | Jahr, jährlich | ano, anual
month, monthly | mes, meses, mensual | mese, mensile | mois, mensuel | Monat, monatlich | mês, meses, mensal
red | rojo | rosso | rouge | rot | vermelho
green | verde | verde | vert | grün | verde
yellow, amber, orange | amarillo, naranja | giallo, arancione | jaune, orange | gelb, orange | amarelo, laranja
blue | azul | blu, azzurro | bleu | blau | azul
black, dark | negro | nero | noir | schwarz | preto, negro
white | blanco | bianco | blanc, blanche | weiß | branco
port, left | babor, izquierda | sinistra, babordo | bâbord, gauche | Backbord, links | bombordo, esquerda
starboard, stbd | estribor, derecha | dritta, tribordo, destra | tribord, droite | Steuerbord, rechts | estibordo, direita
forward, ahead | avante, adelante | avanti | marche avant | vorwärts, voraus | avante
reverse, astern, backwards, opposite, wrong way, wrong direction | atrás, inverso, invertido | retromarcia, indietro, invertito | marche arrière, inversé | rückwärts, verkehrt, umgekehrt | ré, invertido
direction, way, side | dirección, sentido, lado | direzione, senso, lato | direction, sens, côté | Richtung, Seite | direção, sentido, lado
neutral | punto muerto | folle | point mort | Leerlauf, Neutral | ponto morto
automatic, auto | automático | automatico | automatique | automatisch | automático
input, incoming | entrada | ingresso | entrée | Eingang | entrada
output | salida | uscita | sortie | Ausgang | saída
warning, caution, danger, hazard, safety, safe | advertencia, peligro, seguridad, aviso | avvertenza, pericolo, sicurezza | avertissement, danger, sécurité | Warnung, Gefahr, Sicherheit | aviso, perigo, segurança
emergency, distress, mayday | emergencia, socorro | emergenza, soccorso | urgence, secours, détresse | Notfall, Notaus, Seenot | emergência, socorro
dirty, dirt, debris, contaminated, dust, sludge, growth, barnacle, weed | sucio, suciedad, contaminado | sporco, detriti, contaminato | sale, saleté, encrassé, impuretés | schmutzig, verschmutzt, Schmutz | sujo, sujidade, contaminado
moisture, wet, damp, humidity, condensation | humedad, mojado, condensación | umidità, bagnato, condensa | humidité, mouillé, condensation | Feuchtigkeit, nass, Kondenswasser | humidade, molhado, condensação
`;
