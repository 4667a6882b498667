/** Power, charging, instruments and radio. */
export const ELECTRICS = `
battery, bank, accumulator | batería | batteria | batterie, accumulateur, pile | Batterie, Akku | bateria
charger | cargador | caricabatterie, caricatore | chargeur | Ladegerät, Lader | carregador
inverter | inversor, convertidor | inverter | convertisseur, onduleur | Wechselrichter | inversor
shore power, shore, mains, grid, ac input, dock power, utility, plugged in | toma de puerto, toma de tierra, red, pantalán, entrada ca | banchina, rete, presa di terra | quai, secteur, réseau, entrée ca | Landstrom, Netz, Landanschluss | cais, rede, corrente de terra
ac, alternating current | ca, corriente alterna | ca, corrente alternata | ca, courant alternatif | AC, Wechselstrom, Wechselspannung | ca, corrente alternada
dc, direct current | cc, corriente continua | cc, corrente continua | cc, courant continu | DC, Gleichstrom, Gleichspannung | cc, corrente contínua
power supply, supply, power source, feed | alimentación | alimentazione | alimentation | Versorgung, Stromversorgung | alimentação
fuse | fusible | fusibile | fusible | Sicherung | fusível
breaker, circuit breaker, mcb, rcd, gfci, elci | disyuntor, magnetotérmico, diferencial | magnetotermico, interruttore automatico, salvavita | disjoncteur, différentiel | Schutzschalter, Sicherungsautomat | disjuntor, diferencial
switch | interruptor, conmutador | interruttore | interrupteur, commutateur | Schalter | interruptor
button, key, keypad, knob | botón, tecla, pulsador | pulsante, tasto | bouton, touche | Taste, Knopf | botão, tecla
relay, solenoid, contactor | relé, solenoide, contactor | relè, solenoide, teleruttore | relais, solénoïde, contacteur | Relais, Magnetschalter, Schütz | relé, solenoide, contactor
cable, wire, wiring, lead, harness, loom, conductor | cable, cableado | cavo, cablaggio, filo | câble, câblage, fil, faisceau | Kabel, Leitung, Verkabelung | cabo, cablagem, fio
terminal, connector, plug, socket, lug, pin | borne, terminal, conector | morsetto, connettore, terminale | borne, cosse, connecteur, prise | Klemme, Stecker, Pol | terminal, borne, conector, ficha
ground, earth, bonding | masa, tierra | massa, terra | masse, terre | Masse, Erdung | massa, terra
polarity, reverse polarity | polaridad | polarità | polarité | Polarität, Verpolung | polaridade
diagram, schematic, drawing | esquema, diagrama | schema | schéma | Schaltplan, Schema, Zeichnung | esquema, diagrama
load, consumer, appliance | carga, consumidor | carico, utenza | charge, consommateur | Last, Verbraucher | carga, consumidor
absorption | absorción | assorbimento | absorption | Konstantspannung, Absorption | absorção
float, trickle | flotación | mantenimento | floating, float, entretien | Erhaltung, Ladeerhaltung, Float | flutuação
bulk, boost | carga inicial, bulk | bulk | bulk | Konstantstrom, Bulk | bulk
equalize, equalise, equalization, equalisation | ecualización | equalizzazione | égalisation | Ausgleichsladung | equalização
lithium, li-ion, lifepo4, lfp | litio | litio | lithium | Lithium | lítio
lead acid, flooded, wet cell | plomo | piombo | plomb | Blei | chumbo
electrolyte, acid, specific gravity | electrolito | elettrolita | électrolyte | Elektrolyt, Säure | eletrólito
ripple | ondulación, rizado | ondulazione | ondulation | Brummspannung, Welligkeit | ondulação
parallel | paralelo | parallelo | parallèle | parallel | paralelo
solar, pv, photovoltaic, mppt | solar | solare, fotovoltaico | solaire | Solar | solar
transformer | transformador | trasformatore | transformateur | Trafo, Transformator | transformador
capacitor | condensador | condensatore | condensateur | Kondensator | condensador
brush, carbon brush | escobilla | spazzola | balai, charbon | Kohlebürste, Bürste | escova
circuit board, pcb, module, controller, control unit, control box, ecu, ecm | placa, módulo, centralita, controlador | scheda, modulo, centralina | carte, module, calculateur | Platine, Modul, Steuergerät | placa, módulo, centralina
sensor, sender, probe, transducer | sensor, sonda, transductor | sensore, sonda, trasduttore | capteur, sonde | Sensor, Geber, Fühler | sensor, sonda, transdutor
light, led, lamp, indicator | luz, led, piloto, testigo, indicador | spia, led, luce | voyant, led, témoin, lampe | Leuchte, LED, Lampe, Licht | luz, led, indicador
lit, illuminated, glow, solid, steady, lights up | encendido, fijo | acceso, fisso | allumé, fixe | leuchtet | aceso, fixo
display, screen, lcd, monitor, readout | pantalla | schermo, display | écran, afficheur, affichage | Anzeige, Display, Bildschirm | ecrã, visor
brightness, backlight, dim, illumination | brillo, retroiluminación | luminosità | luminosité, rétroéclairage | Helligkeit, Beleuchtung | brilho, retroiluminação
panel, control panel, dashboard, joystick | panel, cuadro, mando | pannello, quadro | tableau, panneau, commande | Bedienteil, Bedienfeld, Paneel | painel, quadro
remote, remote control | remoto, mando a distancia | telecomando, remoto | télécommande, à distance | Fernbedienung | comando à distância, remoto
standby, sleep, power save, energy saving | espera, reposo, ahorro | attesa, standby, risparmio | veille, économie | Standby, Bereitschaft | espera, poupança
radar, radome, scanner, dome | radar | radar | radar, radôme | Radar | radar
antenna, aerial | antena | antenna | antenne | Antenne | antena
echo, target | eco, blanco | eco, bersaglio | écho, cible | Echo, Ziel | eco, alvo
plotter, chartplotter, mfd, multifunction display | plóter | plotter | traceur | Plotter, Kartenplotter | plotter
gps, gnss, satellite | gps, satélite | gps, satellite | gps, satellite | GPS, Satellit | gps, satélite
autopilot, auto pilot, pilot | piloto automático | autopilota, pilota automatico | pilote automatique, pilote | Autopilot, Selbststeueranlage | piloto automático
compass, fluxgate | compás, brújula | bussola | compas | Kompass | bússola, agulha
heading, course, bearing | rumbo, demora | rotta, prua | cap, relèvement | Kurs, Peilung | rumo
depth, sounder, sonar, fishfinder | profundidad, sonda | profondità, ecoscandaglio | profondeur, sondeur | Tiefe, Echolot | profundidade, sonda
wind, anemometer | viento | vento | vent, girouette | Wind | vento
radio, vhf, transceiver, handheld | radio, emisora, vhf | radio, vhf | radio, vhf | Funk, Funkgerät, UKW | rádio, vhf
channel, ch | canal | canale | canal, voie | Kanal | canal
squelch, sql | silenciador | squelch | silencieux | Rauschsperre | silenciador
speaker, audio, volume, sound | altavoz, volumen, sonido | altoparlante, volume, suono | haut-parleur, volume | Lautsprecher, Lautstärke, Ton | altifalante, volume, som
microphone, mic, mike | micrófono | microfono | micro | Mikrofon | microfone
weather, wx, forecast | meteorológico | meteo | météo | Wetter | meteorologia
network, nmea, n2k, ethernet, can bus, canbus, backbone | red de datos, nmea | rete dati, nmea | réseau, nmea | Netzwerk, NMEA | rede de dados, nmea
`;
