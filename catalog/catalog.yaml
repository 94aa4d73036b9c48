# Raise it with every publication: an installed app downloads only a higher version.
version: 1
# These recipes open their Home row, in this order.
featured:
  - gboma-dessi
  - sauce-graine
  - sauce-arachide
  - man-tindjan
  - tchatchanga
  - poisson-braise
  - poulet-bicyclette-braise
  - amiwo
  - riz-au-gras
  - agoun
  - atassi
  - gari-foto
  - wagashi-frit
  - ablo
