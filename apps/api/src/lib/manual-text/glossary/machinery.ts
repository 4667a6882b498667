/** Engines, generators, drives and their parts. */
export const MACHINERY = `
engine, motor, diesel | motor | motore | moteur | Motor, Maschine | motor
generator, genset, gen set, genny, gennie, generating set | generador, grupo electrógeno | generatore, gruppo elettrogeno | groupe électrogène, générateur, génératrice | Generator, Stromerzeuger, Aggregat | gerador, grupo gerador
outboard, kicker | fueraborda, fuera de borda | fuoribordo | hors-bord | Außenborder, Außenbordmotor | fora de borda, motor de popa
oil, lube, lubricant | aceite, lubricante | olio, lubrificante | huile, lubrifiant | Öl, Schmieröl | óleo, lubrificante
oil change, change oil, change engine oil, replace engine oil, drain engine oil | cambio de aceite | cambio olio | vidange | Ölwechsel | mudança de óleo
fuel, diesel, petrol, gasoline, gas oil | combustible, gasóleo, gasoil, gasolina, diésel | carburante, gasolio, benzina, combustibile | carburant, gazole, gasoil, gas-oil, essence, combustible | Kraftstoff, Diesel, Benzin, Treibstoff, Brennstoff, Sprit | combustível, gasóleo, gasolina
coolant, antifreeze, anti freeze, glycol, cooling water | refrigerante, anticongelante | refrigerante, antigelo, liquido di raffreddamento | liquide de refroidissement, antigel | Kühlmittel, Frostschutz, Kühlwasser, Kühlflüssigkeit | líquido de refrigeração, anticongelante
cooling | refrigeración, enfriamiento | raffreddamento | refroidissement | Kühlung | arrefecimento, refrigeração
seawater, sea water, raw water, salt water, saltwater | agua de mar, agua salada | acqua di mare, acqua salata | eau de mer, eau brute | Seewasser, Meerwasser, Salzwasser, Rohwasser | água do mar, água salgada
water | agua | acqua | eau | Wasser | água
air | aire | aria | air | Luft | ar
filter, element, cartridge, cleaner element | filtro, cartucho | filtro, cartuccia | filtre, cartouche | Filter, Patrone, Einsatz | filtro, cartucho
air filter, air cleaner | filtro de aire | filtro aria | filtre à air | Luftfilter | filtro de ar
oil filter | filtro de aceite | filtro olio | filtre à huile | Ölfilter | filtro de óleo
fuel filter, diesel filter | filtro de combustible, filtro de gasoil | filtro carburante, filtro gasolio | filtre à carburant, filtre à gazole, filtre à combustible | Kraftstofffilter, Dieselfilter | filtro de combustível
oil pressure | presión de aceite | pressione olio | pression d'huile | Öldruck | pressão do óleo
separator, water trap, prefilter, pre filter | separador, decantador, prefiltro | separatore, prefiltro | séparateur, décanteur, préfiltre | Abscheider, Vorfilter | separador, pré-filtro
strainer, screen, mesh, basket | filtro de agua, colador, rejilla | filtro acqua, griglia, succhiarola | crépine, tamis | Sieb, Seewasserfilter | ralo, filtro de água
impeller, impellor, vane | rodete, impulsor, turbina | girante | turbine, rouet, roue à aubes | Impeller, Flügelrad, Laufrad | impulsor, rotor, turbina
pump | bomba | pompa | pompe | Pumpe | bomba
injector, injection, nozzle, atomizer | inyector, inyección, tobera | iniettore, iniezione, ugello | injecteur, injection, gicleur | Einspritzdüse, Einspritzung, Düse, Injektor | injetor, injeção, bico
carburetor, carburettor, carb | carburador | carburatore | carburateur | Vergaser | carburador
choke | estrangulador, cebador | starter, aria | starter | Choke | afogador
spark plug, sparkplug | bujía | candela | bougie | Zündkerze | vela
glow plug, preheat, glow pin | calentador, precalentamiento | candeletta, preriscaldo | préchauffage | Glühkerze, Glühstift, vorglühen | vela de incandescência, pré-aquecimento
ignition | encendido | accensione | allumage | Zündung | ignição
starter, starter motor, starting motor | motor de arranque | motorino di avviamento | démarreur | Anlasser, Starter | motor de arranque
recoil, pull cord, pull start, starter rope | arranque manual, cuerda de arranque | avviamento a strappo | lanceur | Seilzugstarter, Handstart | arranque manual
kill cord, lanyard, kill switch, stop switch | hombre al agua, cordón de parada | stacco di sicurezza | coupe-circuit | Quickstop, Reißleine | corta-circuito
alternator, dynamo | alternador | alternatore | alternateur, dynamo | Lichtmaschine | alternador
belt, vee belt | correa | cinghia | courroie | Riemen, Keilriemen | correia
pulley, sheave | polea | puleggia | poulie | Riemenscheibe | polia
thermostat | termostato | termostato | thermostat, calorstat | Thermostat | termóstato
heat exchanger, cooler, intercooler, aftercooler, radiator | intercambiador, enfriador | scambiatore | échangeur, réfrigérant | Wärmetauscher, Kühler | permutador
exhaust, muffler, silencer, waterlock | escape, silenciador | scarico, marmitta | échappement, silencieux | Auspuff, Abgas, Schalldämpfer | escape, silenciador
telltale, tell tale, pee stream, pilot hole, pilot water | chivato, testigo de agua | spia acqua | pissette, jet témoin | Kontrollstrahl | esguicho
turbocharger, turbo | turbo, turbocompresor | turbina, turbocompressore | turbo, turbocompresseur | Turbolader | turbo
valve | válvula | valvola | soupape, vanne, clapet, robinet | Ventil | válvula
rocker, tappet, valve clearance, valve lash | balancín, taqué, juego de válvulas | bilanciere, punteria, gioco valvole | culbuteur, poussoir, jeu des soupapes | Kipphebel, Ventilspiel | balanceiro, folga das válvulas
cylinder head | culata | testata | culasse | Zylinderkopf | cabeça do motor
cylinder, liner | cilindro, camisa | cilindro, camicia | cylindre, chemise | Zylinder | cilindro, camisa
piston | pistón | pistone | piston | Kolben | pistão, êmbolo
crankshaft | cigüeñal | albero motore | vilebrequin | Kurbelwelle | cambota
camshaft | árbol de levas | albero a camme | arbre à cames | Nockenwelle | árvore de cames
crankcase, sump, oil pan | cárter | coppa, carter | carter | Kurbelgehäuse, Ölwanne | cárter
flywheel | volante | volano | volant | Schwungrad | volante
compression, decompression | compresión | compressione | compression | Kompression, Verdichtung | compressão
timing, advance | calado, avance, distribución | fasatura, anticipo | calage, avance, distribution | Steuerzeiten, Förderbeginn | ponto, avanço
dipstick, oil gauge | varilla | astina | jauge | Peilstab, Messstab | vareta
governor, regulator, avr | regulador | regolatore | régulateur | Regler | regulador
throttle, accelerator | acelerador | acceleratore | accélérateur, manette des gaz | Gashebel, Drossel | acelerador
idle, tickover, tick over | ralentí | minimo | ralenti | Leerlauf, Standgas | ralenti
gearbox, transmission, gearcase, gear case, lower unit, marine gear, reverse gear, gear housing, gearleg, gear leg | reductora, inversor, caja de cambios, cola | invertitore, riduttore, piede | inverseur, réducteur, embase, boîte | Getriebe, Wendegetriebe | caixa, inversor, redutora
gear, pinion, shift | engranaje, marcha, piñón | ingranaggio, marcia | engrenage, pignon | Zahnrad, Gang | engrenagem, mudança
clutch, coupling, coupler | embrague, acoplamiento | frizione, giunto | embrayage, accouplement | Kupplung | embraiagem, acoplamento
propeller, prop | hélice | elica | hélice | Propeller | hélice
shaft, driveshaft, spindle | eje | albero, asse | arbre, axe | Welle | veio, eixo
shear pin, drive pin | pasador de seguridad | spina di sicurezza | goupille de cisaillement | Scherstift | pino de corte
stuffing box, stern gland, packing gland, shaft seal | prensaestopas, bocina | premistoppa | presse-étoupe | Stopfbuchse, Wellendichtung | bucim
bearing, bushing, bush | rodamiento, cojinete | cuscinetto, boccola | roulement, palier, coussinet | Lager, Buchse | rolamento, casquilho
seal, gasket, o-ring, oring, packing | junta, retén, sello | guarnizione, tenuta, paraolio | joint, garniture | Dichtung, Dichtring | junta, vedante, retentor
anode, zinc, sacrificial | ánodo, zinc | anodo, zinco | anode, zinc | Anode, Opferanode, Zink | ânodo, zinco
bolt, screw, stud, fastener | tornillo, perno | bullone, vite | boulon, vis, goujon | Schraube, Bolzen | parafuso, perno
nut, locknut | tuerca | dado | écrou | Mutter | porca
washer, shim, spacer | arandela | rondella | rondelle | Scheibe, Unterlegscheibe | anilha
spring | muelle, resorte | molla | ressort | Feder | mola
cover, cap, lid, cowl, cowling, hood | tapa, tapón, cubierta | coperchio, tappo, calandra | couvercle, bouchon, capot | Deckel, Abdeckung, Haube, Kappe | tampa, tampão
housing, casing, body, enclosure | carcasa, cuerpo | corpo, alloggiamento | corps, boîtier | Gehäuse | corpo, carcaça
bracket, mount, support | soporte | staffa, supporto | support, silentbloc | Halterung, Halter | suporte
kit, repair kit, service kit, rebuild kit | kit, juego | kit | kit, pochette | Satz, Kit | kit, jogo
assembly, assy, complete | conjunto | gruppo, assieme | ensemble | Baugruppe | conjunto
lever, handle, tiller | palanca, maneta | leva, maniglia | levier, manette, poignée | Hebel, Griff, Pinne | alavanca, manípulo
thruster, bow thruster, stern thruster, bowthruster | hélice de proa, propulsor | elica di prua, elica di manovra, propulsore | propulseur | Bugstrahlruder, Strahlruder, Querstrahler, Bugschraube | propulsor, hélice de proa
thrust, push | empuje | spinta | poussée | Schub | impulso
windlass, anchor winch, capstan, winch | molinete, cabrestante | salpancora, verricello | guindeau, cabestan | Ankerwinde, Winde | guincho, molinete
chain, gypsy, rode | cadena, barbotén | catena, barbotin | chaîne, barbotin | Kette, Kettennuss | corrente
steering, helm, wheel | dirección, gobierno | timoneria, sterzo | barre, direction | Lenkung, Steuerung | direção, governo
rudder | timón | timone | safran, gouvernail | Ruder | leme
trim, tilt, trim tab, interceptor, flap | trimado, flap | assetto, flap | assiette, flap, relevage | Trimm, Trimmklappe, kippen | compensador, flap
stabilizer, stabiliser, gyro, fin | estabilizador | stabilizzatore | stabilisateur | Stabilisator | estabilizador
roll, list, heel, lean | escora, balanceo | rollio, sbandamento | roulis, gîte | Krängung, rollen | adorno, balanço
actuator, servo, ram, drive unit | actuador | attuatore | vérin, actionneur | Stellantrieb, Antrieb | atuador
hydraulic | hidráulico | idraulico | hydraulique | Hydraulik, hydraulisch | hidráulico
`;
