"""The certificate authority of the fake ZATCA."""

import base64
import hashlib
from datetime import timedelta

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.x509.oid import NameOID

from ghalla.clock import get_current_time

# Derived from a constant so that certificates stay valid across restarts. It protects nothing.
AUTHORITY_KEY = ec.derive_private_key(
    int.from_bytes(hashlib.sha256(b"Ghalla fake ZATCA").digest()), ec.SECP256K1()
)
AUTHORITY_NAME = x509.Name.from_rfc4514_string("CN=Fake-ZATCA-CA,DC=ghalla,DC=invalid")
CERTIFICATE_LIFETIME = timedelta(days=5 * 365)
TEMPLATE_OID = x509.ObjectIdentifier("1.3.6.1.4.1.311.20.2")
SUBJECT_OIDS = [
    NameOID.COUNTRY_NAME,
    NameOID.ORGANIZATIONAL_UNIT_NAME,
    NameOID.ORGANIZATION_NAME,
    NameOID.COMMON_NAME,
]
DIRECTORY_OIDS = [
    NameOID.SURNAME,
    NameOID.USER_ID,
    NameOID.TITLE,
    x509.ObjectIdentifier("2.5.4.26"),  # registeredAddress
    NameOID.BUSINESS_CATEGORY,
]

Applicant = x509.CertificateSigningRequest | x509.Certificate


def parse_csr(pem: str) -> x509.CertificateSigningRequest:
    """Raise ValueError unless pem is a CSR with the structure that ZATCA requires."""
    csr = x509.load_pem_x509_csr(pem.encode())
    key = csr.public_key()
    if not isinstance(key, ec.EllipticCurvePublicKey) or key.curve.name != "secp256k1":
        raise ValueError("expected a secp256k1 public key")
    if not csr.is_signature_valid:
        raise ValueError("the CSR signature is invalid")
    extension_oids = [extension.oid for extension in csr.extensions]
    if extension_oids != [TEMPLATE_OID, x509.SubjectAlternativeName.oid]:
        raise ValueError("expected the extensions template name and subjectAltName")
    if [attribute.oid for attribute in csr.subject] != SUBJECT_OIDS:
        raise ValueError("expected the subject attributes C, OU, O and CN")
    if [attribute.oid for attribute in _get_directory_name(csr)] != DIRECTORY_OIDS:
        raise ValueError("expected five subjectAltName attributes in ZATCA's order")
    return csr


def issue_certificate(applicant: Applicant) -> str:
    """Return base64 of a DER certificate for the key and names of applicant."""
    now = get_current_time()
    alternative_name = x509.SubjectAlternativeName(
        [x509.DirectoryName(_get_directory_name(applicant))]
    )
    certificate = (
        x509.CertificateBuilder()
        .subject_name(applicant.subject)
        .issuer_name(AUTHORITY_NAME)
        .public_key(applicant.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(now)
        .not_valid_after(now + CERTIFICATE_LIFETIME)
        .add_extension(alternative_name, critical=False)
        .sign(AUTHORITY_KEY, hashes.SHA256())
    )
    return base64.b64encode(certificate.public_bytes(serialization.Encoding.DER)).decode()


def get_vat_number(applicant: Applicant) -> str:
    return str(_get_directory_name(applicant).get_attributes_for_oid(NameOID.USER_ID)[0].value)


def _get_directory_name(applicant: Applicant) -> x509.Name:
    extension = applicant.extensions.get_extension_for_class(x509.SubjectAlternativeName)
    return extension.value.get_values_for_type(x509.DirectoryName)[0]
