import gzip
from collections.abc import Iterator

# Loopback and private addresses, so that a click from a developer's own devices has a city.
LOCAL_RANGES = """\
10.0.0.0,10.255.255.255,SA,EC,Pichincha,Quito,-0.22,-78.51
127.0.0.0,127.255.255.255,SA,EC,Pichincha,Quito,-0.22,-78.51
172.16.0.0,172.31.255.255,SA,EC,Pichincha,Quito,-0.22,-78.51
192.168.0.0,192.168.255.255,SA,EC,Pichincha,Quito,-0.22,-78.51
"""
# One documentation address per city, for seeded clicks.
SAMPLE_RANGES = """\
203.0.113.1,203.0.113.1,SA,EC,Guayas,Guayaquil,-2.19,-79.89
203.0.113.2,203.0.113.2,EU,ES,Madrid,Madrid,40.42,-3.70
203.0.113.3,203.0.113.3,SA,EC,Azuay,Cuenca,-2.90,-79.00
203.0.113.4,203.0.113.4,NA,US,New York,New York,40.71,-74.01
203.0.113.5,203.0.113.5,SA,CO,Bogota D.C.,Bogotá,4.61,-74.08
203.0.113.6,203.0.113.6,EU,DE,Berlin,Berlin,52.52,13.40
::1,::1,SA,EC,Pichincha,Quito,-0.22,-78.51
fc00::,febf:ffff:ffff:ffff:ffff:ffff:ffff:ffff,SA,EC,Pichincha,Quito,-0.22,-78.51
"""


class FakeGeoipSource:
    def download(self) -> Iterator[bytes]:
        yield gzip.compress((LOCAL_RANGES + SAMPLE_RANGES).encode())
