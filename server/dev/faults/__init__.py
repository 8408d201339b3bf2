"""Faults injected into real processes. Tests assert the outcomes; a benchmark times them."""
