"""Lines and files in the format of DB-IP City Lite."""

import gzip

QUITO_LINE = "192.0.2.0,192.0.2.255,SA,EC,Pichincha,Quito,-0.22,-78.52\n"
CUENCA_LINE = "2001:db8::,2001:db8::ffff,SA,EC,Azuay,Cuenca,-2.9,-79.0\n"


def compress_lines(*lines):
    return gzip.compress("".join(lines).encode())
